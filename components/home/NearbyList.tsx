import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { distanceM, type LatLng } from "@/core/geo";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { AddToRouteButton } from "../routes/AddToRouteButton";
import { SpotRow } from "../spots/SpotRow";
import { PanelList, type PanelListHandle } from "../ui/BottomPanel";

interface NearbyListProps {
  spots: ShownSpot[];
  origin: LatLng;
  /** The list returns to its top when this changes. */
  searchKey: string;
  empty: ReactElement | null;
  onEndReached?: () => void;
}

export function NearbyList({
  spots,
  origin,
  searchKey,
  empty,
  onEndReached,
}: NearbyListProps): ReactNode {
  const styles = useStyles();
  // New rows arrive after every pan, and must not hold up the next one.
  const rows = useDeferredValue(spots);
  const rowsOrigin = useDeferredValue(origin);
  const list = useRef<PanelListHandle<ShownSpot>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);
  return (
    <PanelList
      ref={list}
      data={rows}
      keyExtractor={({ id }: ShownSpot) => id}
      renderItem={({ item }: { item: ShownSpot }) => <NearbyRow spot={item} origin={rowsOrigin} />}
      ItemSeparatorComponent={Hairline}
      ListEmptyComponent={spots.length === 0 ? empty : null}
      onEndReached={onEndReached}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="nearby"
    />
  );
}

function NearbyRow({ spot, origin }: { spot: ShownSpot; origin: LatLng }): ReactNode {
  return (
    <SpotRow
      spot={spot}
      distanceM={distanceM(origin, spot)}
      trailing={!spot.isWaiting && <AddToRouteButton spot={spot} />}
    />
  );
}

function Hairline(): ReactNode {
  const styles = useStyles();
  return <View style={styles.hairline} />;
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: space.md },
  hairline: { height: 1, backgroundColor: colors.hairline },
}));
