import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import type { DraftSaving } from "@/hooks/routes/use-draft-saving";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useDraft } from "@/lib/routes/draftStore";
import { exportDraft } from "@/lib/routes/gpxExport";
import { clearDraft } from "@/lib/routes/routeOpening";
import { canBeTravelled } from "@/lib/routes/visits";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { Sheet } from "../ui/Sheet";
import { RouteNameForm } from "./RouteNameForm";

export function RouteMenu({ saving }: { saving: DraftSaving }): ReactNode {
  const draft = useDraft();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const isRoute = canBeTravelled(draft);
  const stopNaming = (): void => saving.setIsNaming(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Route menu"
        look="floating"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={draft.saved?.name ?? "Route"}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          saving.canSave && {
            icon: "bookmark-outline",
            title: saving.label,
            subtitle: "Private, and ready without a signal",
            onPress: saving.save,
          },
          isRoute &&
            draft.saved !== null && {
              icon: "copy-outline",
              title: "Save as a new route",
              disabled: isOffline,
              onPress: () => saving.setIsNaming(true),
            },
          {
            icon: "albums-outline",
            title: "Saved routes",
            onPress: () => router.push("/saved-routes"),
          },
          isRoute && {
            icon: "share-outline",
            title: "Export GPX",
            subtitle: "For a watch, a bike computer or another app",
            disabled: isOffline,
            onPress: () => exportDraft(draft),
          },
          draft.stops.length > 0 && {
            icon: "trash-outline",
            title: "Clear route",
            subtitle: draft.saved ? "The saved one stays" : undefined,
            isDestructive: true,
            onPress: clearDraft,
          },
        ]}
      />
      <Sheet title="Save route" isOpen={saving.isNaming} onClose={stopNaming}>
        <RouteNameForm onSaved={stopNaming} />
      </Sheet>
    </>
  );
}
