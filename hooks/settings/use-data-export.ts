import { ownDataApi } from "@/core/api/ownData";
import { showFailure } from "@/lib/feedback/failures";
import { shareFile } from "@/lib/files/shareFile";
import { useApiWrite } from "../use-api-write";

const EXPORTS = {
  spots: { endpoint: ownDataApi.exportSpots, name: "plumward-spots.geojson" },
  waypoints: { endpoint: ownDataApi.exportSpotsAsGpx, name: "plumward-spots.gpx" },
  harvests: { endpoint: ownDataApi.exportHarvests, name: "plumward-harvests.csv" },
};

export type ExportKind = keyof typeof EXPORTS;

export function useDataExport(kind: ExportKind): { start: () => void; isPending: boolean } {
  const { endpoint, name } = EXPORTS[kind];
  const { send, isPending } = useApiWrite(endpoint, {
    onSuccess: (content) =>
      shareFile({ name, mediaType: endpoint.download, content }).catch(showFailure),
  });
  return { start: () => send({}), isPending };
}
