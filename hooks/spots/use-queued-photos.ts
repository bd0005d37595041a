import { useEffect, useState } from "react";
import { queuedPhotoUri } from "@/lib/edits/editSending";
import { showFailure } from "@/lib/feedback/failures";
import { useQueued } from "../outbox/use-outbox";

export interface QueuedPhoto {
  id: string;
  /** Missing for the moment that it takes to open the file. */
  uri: string | undefined;
}

/** A spot's photos that are still on this device. */
export function useQueuedPhotos(
  spotId: string,
  kind: "photo" | "visitPhoto" = "photo",
): QueuedPhoto[] {
  const queued = useQueued(kind);
  const [uris, setUris] = useState<Record<string, string>>({});
  const photos = queued
    .filter(({ body }) => body.spotId === spotId)
    .map(({ body: { id } }) => ({ id, uri: uris[id] }));
  const unopenedId = photos.find(({ uri }) => uri === undefined)?.id;

  useEffect(() => {
    if (!unopenedId) return;
    queuedPhotoUri(unopenedId).then(
      (uri) => setUris((known) => ({ ...known, [unopenedId]: uri })),
      showFailure,
    );
  }, [unopenedId]);
  return photos;
}
