import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { routesApi, type SavedRoute } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";
import { oncePerTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { exportSavedRoute } from "@/lib/routes/gpxExport";
import { copyRoute, openSavedRoute } from "@/lib/routes/routeOpening";
import { canBeTravelled } from "@/lib/routes/waypoints";
import { requireForager } from "@/lib/session/signInGate";
import { routeMessage } from "@/lib/sharing/routeSharing";
import { shareText } from "@/lib/sharing/shareText";
import { FooterButton } from "../routes/FooterButton";
import { IconButton } from "../ui/IconButton";
import { QueryState } from "../ui/QueryState";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { RouteLineMap } from "./RouteLineMap";
import { SharedRouteDetail } from "./SharedRouteDetail";
import { ShareRouteSheet } from "./ShareRouteSheet";

function Actions({ route }: { route: SavedRoute }): ReactNode {
  const isOffline = useIsOffline();
  const copying = useMutation({ mutationFn: copyRoute, onError: (error) => showFailure(error) });
  return (
    <Row wraps gap={8}>
      <FooterButton
        label={t("Export GPX")}
        tone="tinted"
        disabled={isOffline}
        onPress={() => exportSavedRoute(route)}
      />
      {route.sharedBy ? (
        <FooterButton
          label={t("Take a copy")}
          disabled={isOffline}
          isBusy={copying.isPending}
          onPress={oncePerTap("copy route", () => copying.mutate(route.id))}
        />
      ) : (
        <FooterButton label={t("Open in planner")} onPress={() => openSavedRoute(route)} />
      )}
    </Row>
  );
}

/** A route as its link, its group or the inbox opens it. */
export function SharedRouteScreen({ id }: { id: string }): ReactNode {
  const isForager = useIsForager();
  const [isSharing, setIsSharing] = useState(false);
  // Its time may just have been changed, which is often why it is opened.
  const query = useApiQuery(routesApi.getRoute, { params: { id } }, { freshForMs: 0 });
  const route = query.error?.kind === "not_found" ? undefined : query.data;
  return (
    <Screen
      title={route?.name ?? t("Route")}
      map={route && <RouteLineMap route={route} />}
      actions={
        route && (
          <IconButton
            icon="share-social-outline"
            label={t("Share route")}
            onPress={() => (route.sharedBy ? shareText(routeMessage(route)) : setIsSharing(true))}
          />
        )
      }
      footer={route && canBeTravelled(route) && <Actions route={route} />}
    >
      <QueryState
        query={query}
        skeletons={3}
        missing={{
          icon: "trail-sign-outline",
          title: t("Route unavailable"),
          ...(isForager
            ? { message: t("It has been deleted, or is not shared with you.") }
            : {
                message: t("If it is an outing of one of your groups, sign in to see it."),
                action: { label: t("Sign in"), onPress: requireForager },
              }),
        }}
      >
        {(shown) => <SharedRouteDetail route={shown} />}
      </QueryState>
      {route && isSharing && <ShareRouteSheet route={route} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
