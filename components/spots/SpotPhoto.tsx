import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { endpointUrl } from "@/core/api/endpoint";
import { photosApi, type PhotoSize } from "@/core/api/photos";
import type { Spot } from "@/core/api/spots";
import { SERVER_URL } from "@/lib/api/serverUrl";
import { useSession } from "@/lib/session/sessionStore";

interface SpotPhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  spot: Pick<Spot, "id" | "visibility">;
  photoId: string;
  /** Small is sharp up to about 100 points, and a tenth of the download. */
  size: PhotoSize;
  /** What a screen reader says. */
  label: string;
}

/** A photo that the server holds, fetched as whoever is signed in. */
export function SpotPhoto({ spot, photoId, size, label, ...props }: SpotPhotoProps): ReactNode {
  const token = useSession((session) => session.token);
  const uri =
    SERVER_URL +
    endpointUrl(photosApi.getPhoto, { params: { id: spot.id, photoId }, query: { size } });
  return (
    <Image
      source={{ uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined }}
      // The disk cache outlives a sign-out, so only what anyone may see goes there.
      cachePolicy={spot.visibility === "public" ? "memory-disk" : "memory"}
      accessibilityLabel={label}
      {...props}
    />
  );
}
