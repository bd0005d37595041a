import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { distanceM } from "@/core/geo";
import { t } from "@/core/i18n";
import { snackLabel } from "@/core/snacks";
import { useWhereabouts } from "@/lib/location/locationStore";
import { spotsOnDevice, useShownSpots } from "@/lib/spots/shownSpots";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { SpotRow } from "../spots/SpotRow";
import { EmptyState } from "../ui/EmptyState";
import { TextBox } from "../ui/TextBox";

const SHOWN_COUNT = 20;

/** Offers the spots that are on the device, so that it works under a tree with no signal. */
export function SpotChooser({ onChoose }: { onChoose: (spot: ShownSpot) => void }): ReactNode {
  const [search, setSearch] = useState("");
  const fix = useWhereabouts((whereabouts) => whereabouts.fix);
  const words = search.toLowerCase().split(/\s+/);
  const matches = spotsOnDevice(useShownSpots())
    .filter(({ snackType, plantName, description }) => {
      const text = [snackLabel(snackType), plantName, description].join(" ").toLowerCase();
      return words.every((word) => text.includes(word));
    })
    .map((spot) => ({ spot, distanceM: fix ? distanceM(fix, spot) : undefined }))
    .sort((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0));

  return (
    <>
      <TextBox
        aria-label={t("Search nearby spots")}
        placeholder={t("Search nearby spots")}
        value={search}
        onChangeText={setSearch}
      />
      <View>
        {matches.slice(0, SHOWN_COUNT).map((match) => (
          <SpotRow key={match.spot.id} {...match} onPress={() => onChoose(match.spot)} />
        ))}
      </View>
      {matches.length === 0 && (
        <EmptyState
          icon="location-outline"
          title={t("No such spot nearby")}
          message={t(
            "These are the spots around your last map view. For any other, open it and tap Harvest.",
          )}
        />
      )}
    </>
  );
}
