import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { useQueuedPhotos } from "@/hooks/spots/use-queued-photos";
import type { QueuedEdit } from "@/lib/edits/editKinds";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { Icon } from "../ui/Icon";

function Thumbnail({ photo }: { photo: QueuedEdit<"photo">["body"] }): ReactNode {
  const styles = useStyles();
  const uri = useQueuedPhotos(photo.spotId).find(({ id }) => id === photo.id)?.uri;
  return (
    <Image
      source={uri}
      cachePolicy="none"
      accessibilityLabel={t("Queued photo")}
      style={styles.tile}
    />
  );
}

export function ItemPicture({ item }: { item: QueuedEdit }): ReactNode {
  const styles = useStyles();
  if (item.kind === "photo") return <Thumbnail photo={item.body} />;
  if (item.kind !== "rating") return <GlyphTile snackType={item.body.snackType} />;
  return (
    <View style={[styles.tile, styles.rating]}>
      <Icon name="star" size={28} color="star" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { width: 56, height: 56, borderRadius: radii.floating, backgroundColor: colors.page },
  rating: { alignItems: "center", justifyContent: "center", backgroundColor: colors.cautionTint },
}));
