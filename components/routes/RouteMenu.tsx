import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { pointsOf } from "@/core/legLines";
import type { DraftSaving } from "@/hooks/routes/use-draft-saving";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useDraft } from "@/lib/routes/draftStore";
import { exportDraft } from "@/lib/routes/gpxExport";
import { hasUnsavedChanges } from "@/lib/routes/routeDraft";
import { clearDraft } from "@/lib/routes/routeOpening";
import { canBeTravelled } from "@/lib/routes/waypoints";
import { KeepRouteSheet } from "../areas/KeepRouteSheet";
import { ShareRouteSheet } from "../sharedRoutes/ShareRouteSheet";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { RouteNameSheet } from "./RouteNameSheet";

export function RouteMenu({ saving }: { saving: DraftSaving }): ReactNode {
  const navigation = useNavigation();
  const draft = useDraft();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const [isKeeping, setIsKeeping] = useState(false);
  const hasLine = draft.legs.length > 0;
  const isRoute = canBeTravelled(draft);
  // By edition, so that a wish to share that a failed save left over dies with the next change.
  const [editionToShare, setEditionToShare] = useState<number | null>(null);
  const stopNaming = (): void => saving.setIsNaming(false);
  const closeSheets = (): void => {
    stopNaming();
    setEditionToShare(null);
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("Route menu")}
        look="floating"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={draft.saved?.name ?? t("Route")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          saving.canSave && {
            icon: "bookmark-outline",
            title: saving.label,
            subtitle: t("Private, and ready without a signal"),
            onPress: saving.save,
          },
          isRoute &&
            draft.saved !== null && {
              icon: "copy-outline",
              title: t("Save as a new route"),
              disabled: isOffline,
              onPress: () => saving.setIsNaming(true),
            },
          isRoute && {
            icon: "share-social-outline",
            title: saving.canSave ? t("Save and share") : t("Share route"),
            subtitle: t("By link or with a group, with a date"),
            disabled: isOffline,
            onPress: () => {
              if (saving.canSave) saving.save();
              setEditionToShare(draft.edition);
            },
          },
          hasLine && {
            icon: "cloud-download-outline",
            title: t("Keep this area"),
            subtitle: t("Spots and streets along the way, without a signal"),
            disabled: isOffline,
            onPress: () => setIsKeeping(true),
          },
          {
            icon: "albums-outline",
            title: t("Saved routes"),
            onPress: () => navigation.navigate("SavedRoutes"),
          },
          isRoute && {
            icon: "share-outline",
            title: t("Export GPX"),
            subtitle: t("For a watch, a bike computer or another app"),
            disabled: isOffline,
            onPress: () => exportDraft(draft),
          },
          draft.stops.length > 0 && {
            icon: "trash-outline",
            title: t("Clear route"),
            subtitle: draft.saved ? t("The saved one stays") : undefined,
            isDestructive: true,
            onPress: clearDraft,
          },
        ]}
      />
      {isKeeping && hasLine && (
        <KeepRouteSheet
          line={draft.legs.flatMap(pointsOf)}
          name={draft.saved?.name}
          onClose={() => setIsKeeping(false)}
        />
      )}
      {saving.isNaming && <RouteNameSheet onSaved={stopNaming} onClose={closeSheets} />}
      {editionToShare === draft.edition && draft.saved && !hasUnsavedChanges(draft) && (
        <ShareRouteSheet route={{ ...draft.saved, stops: draft.stops }} onClose={closeSheets} />
      )}
    </>
  );
}
