import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { routesApi, type Outing } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { RouteKind } from "../routes/RouteKind";
import { StartLine } from "../sharedRoutes/StartLine";
import { GlyphMosaic } from "../spots/GlyphMosaic";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { RetryNotice } from "../ui/RetryNotice";
import { ShowMore } from "../ui/ShowMore";
import { Touchable } from "../ui/Touchable";

const SHOWN_AT_A_TIME = 3;

function OutingRow({ outing }: { outing: Outing }): ReactNode {
  const navigation = useNavigation();
  const { id, name, mode, startsAt, sharedBy, snackTypes } = outing;
  return (
    <Touchable onPress={() => navigation.navigate("Route", { id })} style={styles.row}>
      <GlyphMosaic snackTypes={snackTypes} emptyIcon="trail-sign-outline" />
      <View style={styles.words}>
        {startsAt && <StartLine startsAt={startsAt} />}
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <RouteKind mode={mode} stopCount={snackTypes.length} />
        <AppText variant="caption" color="softInk" numberOfLines={1}>
          {sharedBy ? t("Shared by @{handle}", { handle: sharedBy.handle }) : t("Shared by you")}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="softInk" />
    </Touchable>
  );
}

export function GroupOutings({ groupId }: { groupId: string }): ReactNode {
  const isOffline = useIsOffline();
  const outings = useApiPages(routesApi.listOutings, {
    params: { id: groupId },
    query: { limit: SHOWN_AT_A_TIME },
  });
  const error = isOffline ? null : outings.error;
  if (!outings.data && !error) return null;
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t("Coming outings")}
      </AppText>
      {error && <RetryNotice error={error} onRetry={outings.refetch} />}
      {outings.data?.length === 0 && !error && (
        <AppText variant="secondary" color="softInk">
          {t("None yet. Plan a route, and share it with this group from its menu.")}
        </AppText>
      )}
      {outings.data?.map((outing) => (
        <OutingRow key={outing.id} outing={outing} />
      ))}
      <ShowMore query={outings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
});
