import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { placesApi } from "@/core/api/places";
import { formatCoordinates, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { callApi } from "@/lib/api/client";
import { estimateArea, type AreaEstimate } from "@/lib/areas/areaEstimate";
import { addArea, refreshArea, useAreaDownloads, type AreaDownload } from "@/lib/areas/areaKeeping";
import { showToast } from "@/lib/feedback/toast";
import { useAccountId } from "../use-user";

export interface AreaChoice {
  tiles: string[];
  /** It is named after this place, unless it has a name. */
  place: LatLng;
  name?: string;
}

interface AreaKeeping extends AreaDownload {
  estimate: UseQueryResult<AreaEstimate & { name: string }>;
  keep: () => void;
}

/** Sizes an area up, and then keeps it. The download carries on if the user leaves. */
export function useAreaKeeping(
  { tiles, place, name }: AreaChoice,
  onKept: () => void,
): AreaKeeping {
  const estimate = useQuery({
    queryKey: [useAccountId(), "area estimate", { tiles, place, name }],
    async queryFn() {
      const query = { lat: place.lat, lng: place.lng };
      const naming = name ? { name } : callApi(placesApi.namePlace, { query });
      const [size, named] = await Promise.all([estimateArea(tiles), naming]);
      return { ...size, name: named.name ?? formatCoordinates(place) };
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { isKeptOffline: false },
  });
  const [areaId, setAreaId] = useState("");
  const download = useAreaDownloads((downloads) => downloads[areaId]);

  const keep = async (): Promise<void> => {
    if (!estimate.data) return;
    const area = addArea(estimate.data.name, tiles);
    setAreaId(area.id);
    if (!(await refreshArea(area))) return;
    showToast(t("Area kept. It works without a signal."));
    onKept();
  };
  return { ...download, estimate, keep };
}
