import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { glyphOf } from "@/core/plants/glyphs";
import { useQueuedPhotos } from "@/hooks/spots/use-queued-photos";
import { ZOOMS } from "@/lib/map/camera";
import { showSpotOnMap } from "@/lib/map/mapFocus";
import { openMap } from "@/lib/navigation";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useIsWide } from "@/lib/theme/layout";
import { useColors } from "@/lib/theme/theme";
import { MapSurface } from "../map/MapSurface";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Touchable } from "../ui/Touchable";
import { CoverPager } from "./CoverPager";
import { CoverPhoto } from "./CoverPhoto";

/** How much of the cover lies under the card. */
export const COVER_OVERLAP = 48;

const HEIGHTS = { bare: 150, map: 184, photos: 280 };
/** The pin stands on the map's centre, so it needs this much more room above than below. */
const PIN_ROOM = 52;
/** Keeps the map's credit clear of the card's raised tile. */
const TILE_ROOM = 114;

/** The spot's photos, and after them its place on the map, unless the map is beside the page. */
export function SpotCover({ spot }: { spot: ShownSpot }): ReactNode {
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const queued = useQueuedPhotos(spot.id).filter(({ id }) => !spot.photoIds.includes(id));
  const photos = [...spot.photoIds.map((id) => ({ id })), ...queued.filter(({ uri }) => uri)];
  const { lat, lng } = spot;

  const goToMap = (): void => {
    showSpotOnMap(spot);
    openMap();
  };

  const place = (
    <View key="map" style={StyleSheet.absoluteFill}>
      <MapSurface
        isStill
        camera={{ centre: { lat, lng }, zoom: ZOOMS.street }}
        pin={{ lat, lng, glyph: glyphOf(spot) }}
        padding={{
          top: insets.top + PIN_ROOM,
          bottom: COVER_OVERLAP,
          left: TILE_ROOM,
          right: TILE_ROOM,
        }}
      />
      <Touchable
        aria-label={t("Show on the map")}
        onPress={goToMap}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );

  if (isWide && photos.length === 0)
    return (
      <View style={{ height: insets.top + HEIGHTS.bare, backgroundColor: colors.actionTint }} />
    );
  const height = insets.top + (photos.length > 0 ? HEIGHTS.photos : HEIGHTS.map);
  return (
    <AfterFirstFrame height={height}>
      <CoverPager
        height={height}
        coveredBottom={COVER_OVERLAP}
        pages={[
          ...photos.map((photo, index) => (
            <CoverPhoto
              key={photo.id}
              spot={spot}
              photo={photo}
              label={t("Photo {number}", { number: index + 1 })}
            />
          )),
          ...(isWide ? [] : [place]),
        ]}
      />
    </AfterFirstFrame>
  );
}
