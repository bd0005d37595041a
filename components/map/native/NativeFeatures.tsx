import type { ReactNode } from "react";
import { useKeptScenery } from "@/hooks/areas/use-kept-scenery";
import { useAccessibility } from "@/hooks/use-accessibility";
import { beadKey } from "@/lib/map/beads";
import { badgeOf } from "@/lib/map/markers";
import type { MapCanvasProps } from "../mapProps";
import { beadLevel } from "../mapShapes";
import { useMarkerProps } from "../use-marker-props";
import { InArrivalOrder } from "./InArrivalOrder";
import { NativeScenery, NativeShade } from "./NativeGround";
import { ClusterMarker, PinMarker, SpotMarker, UserMarker } from "./NativeMarkers";
import { NativeShapes, shapeKindsOf } from "./NativeShapes";
import { PictureMarker, TitlesMarkers } from "./PictureMarker";

/** Everything drawn on the map. A feature's key changes whenever it gains or loses a part. */
export function NativeFeatures(content: MapCanvasProps): ReactNode {
  const { circles, lines, userPosition, beads = [], onBeadPress, pin, onPinMove } = content;
  const { spots, clusters } = useMarkerProps(content);

  const ground = [
    ...useKeptScenery(content.view).map((shape) => <NativeScenery key={shape.key} shape={shape} />),
    ...(content.shades ?? []).map((box) => <NativeShade key={box.join()} box={box} />),
  ];
  // Apple's map would lay new ground over a route that was added before it.
  const shapesKey = [shapeKindsOf({ circles, lines }), ...ground.map(({ key }) => key)].join();

  const features = [
    ...ground,
    <NativeShapes key={shapesKey} circles={circles} lines={lines} />,
    userPosition && <UserMarker key="user" lat={userPosition.lat} lng={userPosition.lng} />,
    ...spots.map((spot) => (
      <SpotMarker key={`${spot.id} ${badgeOf(spot)} ${spot.stopNumber !== undefined}`} {...spot} />
    )),
    ...beads.map((bead) => (
      <PictureMarker
        key={beadKey(bead)}
        lat={bead.lat}
        lng={bead.lng}
        picture={`bead_${bead.face}`}
        name={bead.name}
        zIndex={beadLevel(bead)}
        onPress={() => onBeadPress?.(bead)}
      />
    )),
    ...clusters.map((cluster) => (
      <ClusterMarker key={`${cluster.lat} ${cluster.lng}`} {...cluster} />
    )),
    pin && <PinMarker key="pin" pin={pin} onMove={onPinMove} />,
  ].filter((feature) => feature !== null && feature !== undefined);

  return (
    <TitlesMarkers value={useAccessibility("screenReader")}>
      <InArrivalOrder features={features} />
    </TitlesMarkers>
  );
}
