import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { linkIn, placeWhereabouts, type Place } from "@/core/api/places";
import { t } from "@/core/i18n";
import type { PlaceSearchState } from "@/hooks/map/use-place-search";
import type { SearchResult } from "@/lib/map/searchResults";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space } from "@/lib/theme/tokens";
import { PlantRow } from "../plants/PlantRow";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { RetryNotice } from "../ui/RetryNotice";
import { Touchable } from "../ui/Touchable";

const ICONS: Record<Place["kind"], IconName> = {
  country: "flag-outline",
  town: "business-outline",
  street: "trail-sign-outline",
  park: "leaf-outline",
  coordinates: "location-outline",
};

function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[place.name, placeWhereabouts(place)].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.tile}>
        <Icon name={ICONS[place.kind]} size={17} color="action" />
      </View>
      <View style={styles.names}>
        <AppText variant="label" numberOfLines={2}>
          {place.name}
        </AppText>
        <AppText variant="caption" color="softInk">
          {placeWhereabouts(place) || t("At sea")}
        </AppText>
      </View>
    </Touchable>
  );
}

function nothingFound(text: string): string {
  return linkIn(text)
    ? t("That link holds no coordinates. Open it, and copy the full address or the coordinates.")
    : t("No place by that name. Try a town, or coordinates such as 48.3001, 14.2940.");
}

interface PlaceResultsProps {
  text: string;
  search: PlaceSearchState;
  onChoose: (result: SearchResult) => void;
}

export function PlaceResults({
  text,
  search: { results, error, retry },
  onChoose,
}: PlaceResultsProps): ReactNode {
  const styles = useStyles();
  if (error && !results) {
    return <RetryNotice error={error} onRetry={retry} style={styles.drop} />;
  }
  return (
    <View style={[styles.drop, styles.card]}>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {results?.map((result) =>
          "kind" in result ? (
            <PlaceRow
              key={`${result.name} ${result.lat} ${result.lng}`}
              place={result}
              onPress={() => onChoose(result)}
            />
          ) : (
            <PlantRow key={result.id} plant={result} onPress={() => onChoose(result)} />
          ),
        )}
        <AppText
          aria-live="polite"
          variant={results?.length ? "caption" : "secondary"}
          color="softInk"
          style={styles.note}
        >
          {results?.length ? t("Places: GeoNames (CC BY 4.0), OpenStreetMap") : nothingFound(text)}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  drop: { marginTop: 8, boxShadow: shadows.raised },
  card: {
    flexShrink: 1,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
  },
  tile: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
  names: { flex: 1 },
  note: { paddingHorizontal: 12, paddingVertical: space.xs },
}));
