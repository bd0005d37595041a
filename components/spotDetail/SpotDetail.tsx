import { useState, type ReactNode } from "react";
import { glyphOf } from "@/core/plants/glyphs";
import { ZOOMS } from "@/lib/map/camera";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { BrowsingMap } from "../map/BrowsingMap";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { BesideMap } from "../ui/BesideMap";
import { SpotOverview } from "./SpotOverview";
import { SpotPage } from "./SpotPage";
import { SpotTopBar } from "./SpotTopBar";

/** How far the page scrolls before its card would run under the floating buttons. */
const COVER_CLEARANCE = 40;

export function SpotDetail({ spot }: { spot: ShownSpot }): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);

  const map = (
    <BrowsingMap
      camera={{ centre: spot, zoom: ZOOMS.street }}
      pin={{ ...spot, glyph: glyphOf(spot) }}
    />
  );

  return (
    <BesideMap map={map}>
      <SpotTopBar spot={spot} isSolid={isScrolled} />
      <AfterFirstFrame preview={<SpotOverview spot={spot} isWhole={false} />}>
        <SpotPage spot={spot} onScroll={(offset) => setIsScrolled(offset > COVER_CLEARANCE)} />
      </AfterFirstFrame>
    </BesideMap>
  );
}
