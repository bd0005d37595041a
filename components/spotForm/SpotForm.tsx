import { useState, type ReactNode } from "react";
import type { DefaultValues } from "react-hook-form";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { useNeedsConnection } from "@/hooks/outbox/use-outbox";
import { useSpotForm } from "@/hooks/spotForm/use-spot-form";
import { useErrorScroll } from "@/hooks/use-error-scroll";
import type { PinOrigin, PinSource } from "@/lib/spotForm/pinOrigin";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { SaveNotice } from "../outbox/SaveNotice";
import { Button } from "../ui/Button";
import { Footer } from "../ui/Footer";
import { FieldScroll, KeyboardRoom } from "../ui/KeyboardRoom";
import { OfflineBanner } from "../ui/OfflineBanner";
import { AudiencePicker } from "./AudiencePicker";
import { DuplicateSheet } from "./DuplicateSheet";
import { PhotoPicker } from "./PhotoPicker";
import { PinMap } from "./PinMap";
import { PinNotice } from "./PinNotice";
import { PlantFields } from "./PlantFields";

interface SpotFormProps {
  start: DefaultValues<SpotDraft>;
  /** The spot as it was, when one is being edited. */
  before?: SpotDraft;
  origin?: PinOrigin;
}

export function SpotForm({ start, before, origin }: SpotFormProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { form, picking, isSaving, duplicate, checkAndSave, saveAnyway, dismissDuplicate } =
    useSpotForm(start, before, origin);
  const { attach, place, showFirst } = useErrorScroll();
  const [pinSource, setPinSource] = useState<PinSource>(origin ?? { source: "press" });
  const needsConnection = useNeedsConnection(before?.id);

  return (
    <KeyboardRoom style={styles.screen}>
      <PinMap
        title={before ? t("Edit spot") : t("Add spot")}
        form={form}
        source={pinSource}
        onPlaced={setPinSource}
      />
      <View style={styles.panel}>
        <FieldScroll ref={attach} contentContainerStyle={styles.fields}>
          <OfflineBanner />
          <PinNotice {...pinSource} />
          <PlantFields form={form} isNew={!before && !start.seasonMonths?.length} place={place} />
          <View onLayout={place("groupId")}>
            <AudiencePicker control={form.control} />
          </View>
          <PhotoPicker form={form} picking={picking} />
        </FieldScroll>
      </View>
      <Footer bottomInset={insets.bottom}>
        <SaveNotice needsConnection={needsConnection} />
        <Button
          label={t("Save spot")}
          onPress={form.handleSubmit(checkAndSave, showFirst)}
          isBusy={isSaving || picking.isShrinking}
          disabled={needsConnection}
        />
      </Footer>
      {duplicate && (
        <DuplicateSheet
          duplicate={duplicate}
          onSaveAnyway={saveAnyway}
          onClose={dismissDuplicate}
        />
      )}
    </KeyboardRoom>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.surface },
  panel: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  fields: { gap: space.md, padding: space.md, paddingTop: 18 },
}));
