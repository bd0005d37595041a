import { useState, type ReactNode } from "react";
import { routesApi, type SavedRoute } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { askToDelete } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { exportSavedRoute } from "@/lib/routes/gpxExport";
import { noteRouteDeleted } from "@/lib/routes/keptRoutes";
import { ShareRouteSheet } from "../sharedRoutes/ShareRouteSheet";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { RouteNameSheet } from "./RouteNameSheet";

export function SavedRouteMenu({ route }: { route: SavedRoute }): ReactNode {
  const isOffline = useIsOffline();
  const [shown, setShown] = useState<"menu" | "name" | "share" | null>(null);
  const close = (): void => setShown(null);
  const deletion = useApiWrite(routesApi.deleteRoute, {
    onSuccess: () => {
      noteRouteDeleted(route.id);
      showToast(t("Route deleted"));
    },
  });
  const deleteIfSure = async (): Promise<void> => {
    const isSure = await askToDelete(
      t("Delete this route?"),
      t("“{name}” will be gone for good. Its spots stay on the map.", {
        name: route.name,
      }),
    );
    if (isSure) deletion.send({ params: { id: route.id } });
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("Options for {name}", { name: route.name })}
        color="softInk"
        disabled={isOffline || deletion.isPending}
        onPress={() => setShown("menu")}
      />
      <MenuSheet
        title={route.name}
        isOpen={shown === "menu"}
        onClose={close}
        actions={[
          {
            icon: "share-social-outline",
            title: t("Share route"),
            onPress: () => setShown("share"),
          },
          { icon: "create-outline", title: t("Rename"), onPress: () => setShown("name") },
          route.legs.length > 0 && {
            icon: "share-outline",
            title: t("Export GPX"),
            onPress: () => exportSavedRoute(route),
          },
          {
            icon: "trash-outline",
            title: t("Delete route"),
            isDestructive: true,
            onPress: deleteIfSure,
          },
        ]}
      />
      {shown === "name" && <RouteNameSheet route={route} onSaved={close} onClose={close} />}
      {shown === "share" && <ShareRouteSheet route={route} onClose={close} />}
    </>
  );
}
