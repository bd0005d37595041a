import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { useQueuedPhotos } from "@/hooks/spots/use-queued-photos";
import type { DraftPhoto } from "@/lib/spotForm/spotDraft";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { SpotPhoto } from "../spots/SpotPhoto";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

export const PHOTO_TILE_SIZE = 72;

interface PhotoTileProps {
  spotId: string;
  photo: DraftPhoto;
  number: number;
  onRemove: () => void;
}

/** A photo that was just picked, waits in the outbox or is on the server. */
export function PhotoTile({ spotId, photo, number, onRemove }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const queued = useQueuedPhotos(spotId).find(({ id }) => id === photo.id);
  const local = photo.uri ? photo : queued;
  const label = t("Photo {number}", { number });
  return (
    <View>
      {local ? (
        <Image
          source={local.uri}
          cachePolicy="none"
          accessibilityLabel={label}
          style={styles.picture}
        />
      ) : (
        <SpotPhoto
          spot={{ id: spotId, visibility: "private" }}
          photoId={photo.id}
          size="small"
          label={label}
          style={styles.picture}
        />
      )}
      <Touchable
        aria-label={t("Remove photo {number}", { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.badge}>
          <Icon name="close" size={14} color="surface" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  remove: { position: "absolute", top: 0, right: 0, alignItems: "flex-end", padding: 4 },
  badge: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.night,
  },
}));
