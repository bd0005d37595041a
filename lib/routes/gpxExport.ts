import { GPX_MEDIA_TYPE, routesApi, type SavedRoute } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { callApi } from "../api/client";
import { showFailure } from "../feedback/failures";
import { shareFile } from "../files/shareFile";
import { itineraryRequestOf, type RouteDraft } from "./routeDraft";

function shareGpx(name: string, download: Promise<string | Uint8Array>): Promise<void> {
  return download
    .then((content) => shareFile({ name: `${name}.gpx`, mediaType: GPX_MEDIA_TYPE, content }))
    .catch(showFailure);
}

export function exportDraft(draft: RouteDraft): Promise<void> {
  const name = draft.saved?.name ?? t("Plumward route");
  const body = { ...itineraryRequestOf(draft), name };
  return shareGpx(name, callApi(routesApi.exportItinerary, { body }));
}

export function exportSavedRoute({ id, name }: SavedRoute): Promise<void> {
  return shareGpx(name, callApi(routesApi.exportRoute, { params: { id } }));
}
