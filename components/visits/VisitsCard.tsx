import { startTransition, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { VISIT_STATES, visitLabel } from "@/core/visits";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useVisits } from "@/hooks/visits/use-visits";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ChoiceTile, TILE_MARGIN } from "../ui/ChoiceTile";
import { Field } from "../ui/Field";
import { Icon } from "../ui/Icon";
import { RetryNotice } from "../ui/RetryNotice";
import { Row } from "../ui/Row";
import { ShowMore } from "../ui/ShowMore";
import { AddVisitPhoto } from "./AddVisitPhoto";
import { VisitRow } from "./VisitRow";

const SHOWN_AT_FIRST = 3;

/** One tap says how the spot is today. Under it stands how others found it. */
export function VisitsCard({ spot }: { spot: ShownSpot }): ReactNode {
  const { shown, query, current, say, takeBack } = useVisits(spot);
  const [showsAll, setShowsAll] = useState(false);
  const isOffline = useIsOffline();
  const listed = showsAll ? shown : shown.slice(0, SHOWN_AT_FIRST);
  return (
    <Card style={styles.card}>
      <Field label={t("How is it today?")} summary={t("Shown without your name")}>
        <View role="radiogroup" aria-label={t("How is it today?")} style={styles.tiles}>
          {VISIT_STATES.map((state) => (
            <ChoiceTile
              key={state}
              role="radio"
              label={visitLabel(state)}
              isChosen={current?.state === state}
              onPress={() => say(state)}
              style={styles.tile}
            >
              <Icon name={VISIT_LOOKS[state].icon} color={VISIT_LOOKS[state].color} />
              <AppText variant="pill">{visitLabel(state)}</AppText>
            </ChoiceTile>
          ))}
        </View>
      </Field>
      {current && (
        <Row wraps>
          {!current.photoId && (
            <AddVisitPhoto spot={spot} visitId={current.id} style={styles.grows} />
          )}
          <Button
            label={t("Take back")}
            icon="arrow-undo-outline"
            tone="plain"
            isCompact
            onPress={() => takeBack(current)}
            style={styles.grows}
          />
        </Row>
      )}
      {listed.length > 0 && (
        <View>
          {listed.map((visit) => (
            <VisitRow
              key={visit.id}
              visit={visit}
              spot={spot}
              isLatest={visit === shown[0]}
              onTakeBack={() => takeBack(visit)}
            />
          ))}
        </View>
      )}
      {listed.length < shown.length ? (
        <Button
          label={t("Earlier visits")}
          tone="plain"
          isCompact
          onPress={() => startTransition(() => setShowsAll(true))}
        />
      ) : (
        <ShowMore query={query} />
      )}
      {query.error && !query.data && !query.isFetching && !isOffline && (
        <RetryNotice error={query.error} onRetry={query.refetch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_MARGIN },
  tile: { flexGrow: 1, minWidth: 52, minHeight: 64 },
  grows: { flexGrow: 1 },
});
