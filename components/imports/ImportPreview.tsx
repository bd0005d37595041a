import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import type { ChosenList } from "@/hooks/imports/use-list-choice";
import { useListImport } from "@/hooks/imports/use-list-import";
import { useOverlay } from "@/hooks/shell/use-overlay";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsWide } from "@/lib/theme/layout";
import { radii } from "@/lib/theme/tokens";
import { AudiencePicker } from "../spotForm/AudiencePicker";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { PreviewMap } from "./PreviewMap";
import { PreviewSummary } from "./PreviewSummary";
import { UnknownNames } from "./UnknownNames";

export function ImportPreview({
  list,
  onClose,
}: {
  list: ChosenList;
  onClose: () => void;
}): ReactNode {
  const isWide = useIsWide();
  const isOffline = useIsOffline();
  const { fileName, preview } = list;
  const { spots, answers, answer, audience, submit, isPending } = useListImport(list);
  const isShared = useWatch({ control: audience, name: "visibility" }) !== "private";
  const marked = preview.spots?.filter(({ widestAudience }) => widestAudience !== "public").length;
  useOverlay(onClose);

  const count = spots.length;
  const map = count > 0 ? <PreviewMap spots={spots} /> : undefined;
  const footer =
    count > 0 ? (
      <Button
        label={t("Import {count, plural, one {# spot} other {# spots}}", { count })}
        isBusy={isPending}
        disabled={isOffline}
        onPress={submit}
      />
    ) : (
      <Button label={t("Close")} tone="tinted" onPress={onClose} />
    );
  return (
    <Screen title={fileName} map={map} footer={footer} onBack={onClose}>
      {!isWide && map && <View style={styles.map}>{map}</View>}
      <PreviewSummary preview={preview} spots={spots} />
      <UnknownNames preview={preview} answers={answers} onAnswer={answer} />
      {count > 0 && <AudiencePicker control={audience} />}
      {isShared && !!marked && (
        <Notice
          icon="lock-closed-outline"
          text={t(
            "{count, plural, one {# spot is marked in the file as private or for a group, and gets} other {# spots are marked in the file as private or for a group, and get}} no wider audience.",
            { count: marked },
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, overflow: "hidden", borderRadius: radii.card },
});
