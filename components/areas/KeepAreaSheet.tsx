import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { useAreaKeeping, type AreaChoice } from "@/hooks/areas/use-area-keeping";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";
import { formatFileSize } from "@/lib/format/fileSize";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { MenuRow } from "../ui/MenuRow";
import { Notice } from "../ui/Notice";
import { RetryNotice } from "../ui/RetryNotice";
import { Sheet } from "../ui/Sheet";
import { DownloadProgress } from "./DownloadProgress";

interface KeepAreaSheetProps extends Omit<AreaChoice, "tiles"> {
  /** Null for an area that is too large. */
  tiles: string[] | null;
  /** Says which part of the map this is. */
  intro: string;
  tooLargeMessage: string;
  onClose: () => void;
}

function AreaOffer({ choice, onKept }: { choice: AreaChoice; onKept: () => void }): ReactNode {
  const { estimate, progress, error, keep } = useAreaKeeping(choice, onKept);
  const isOffline = useIsOffline();
  const isForager = useIsForager();
  const { data } = estimate;

  if (isOffline) {
    const text = error
      ? t("The rest is downloaded once you have a connection.")
      : t("Keeping an area needs a connection.");
    return <Notice icon="cloud-offline-outline" text={text} />;
  }
  if (estimate.error?.kind === "too_large")
    return <Notice icon="alert-circle-outline" text={estimate.error.message} />;
  if (estimate.error) return <RetryNotice error={estimate.error} onRetry={estimate.refetch} />;
  return (
    <>
      <View aria-live="polite">
        <MenuRow
          icon="map-outline"
          title={data?.name ?? t("Looking at the area…")}
          subtitle={
            data
              ? t("{count, plural, one {# spot} other {# spots}}, with streets and paths", {
                  count: data.spotCount,
                })
              : t("Spots, streets and paths")
          }
        />
        {isForager && (
          <MenuRow
            icon="person-outline"
            title={t("Your own things")}
            subtitle={t("Routes, collections and recent harvests")}
          />
        )}
        <MenuRow
          icon="phone-portrait-outline"
          title={
            data
              ? t("About {size}", { size: formatFileSize(data.bytes) })
              : t("Working out the size…")
          }
          subtitle={t("It refreshes by itself. Photos are left out.")}
        />
      </View>
      {progress !== undefined && <DownloadProgress share={progress} />}
      {error && <Notice tone="error" icon="alert-circle-outline" text={error.message} />}
      <Button
        label={t("Keep", {}, "download an area")}
        icon="cloud-download-outline"
        disabled={!data}
        isBusy={progress !== undefined}
        onPress={keep}
      />
    </>
  );
}

/** Open for as long as it is mounted, and about the area that it was first given. */
export function KeepAreaSheet({
  intro,
  tooLargeMessage,
  onClose,
  ...given
}: KeepAreaSheetProps): ReactNode {
  const navigation = useNavigation();
  const [{ tiles, ...naming }] = useState(given);
  const openList = (): void => {
    onClose();
    navigation.navigate("KeptAreas");
  };
  return (
    <Sheet title={t("Keep this area")} isOpen onClose={onClose}>
      <AppText color="softInk">{intro}</AppText>
      {tiles ? (
        <AreaOffer choice={{ tiles, ...naming }} onKept={onClose} />
      ) : (
        <Notice icon="expand-outline" text={tooLargeMessage} />
      )}
      <Button label={t("Kept areas")} tone="plain" onPress={openList} />
    </Sheet>
  );
}
