import type { ReactNode } from "react";
import { offsetBy, type LatLng } from "@/core/geo";
import { MapSurface, type MapSurfaceProps } from "../map/MapSurface";

interface ZoneMapProps extends MapSurfaceProps {
  centre: LatLng | null;
  radiusM: number;
}

export function ZoneMap({ centre, radiusM, ...map }: ZoneMapProps): ReactNode {
  return (
    <MapSurface
      fit={centre ? [offsetBy(centre, radiusM, radiusM), offsetBy(centre, -radiusM, -radiusM)] : []}
      pin={centre}
      circles={centre ? [{ centre, radiusM }] : []}
      {...map}
    />
  );
}
