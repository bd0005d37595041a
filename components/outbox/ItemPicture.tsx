import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { useQueuedPhotos } from "@/hooks/spots/use-queued-photos";
import type { QueuedEdit } from "@/lib/edits/editKinds";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { GlyphTile } from "../spots/GlyphTile";
import { Icon } from "../ui/Icon";

const RATING_LOOK = { icon: "star", color: "star" } as const;

function Thumbnail({ kind, body: photo }: QueuedEdit<"photo" | "visitPhoto">): ReactNode {
  const styles = useStyles();
  const uri = useQueuedPhotos(photo.spotId, kind).find(({ id }) => id === photo.id)?.uri;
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
  if (item.kind === "photo" || item.kind === "visitPhoto") return <Thumbnail {...item} />;
  if (item.kind === "spot")
    return <GlyphTile {...item.body} isPoisonous={namesPoisonousPlant(item.body)} />;
  if (item.kind !== "rating" && item.kind !== "visit")
    return <GlyphTile snackType={item.body.snackType} />;
  const { icon, color } = item.kind === "visit" ? VISIT_LOOKS[item.body.state] : RATING_LOOK;
  return (
    <View style={[styles.tile, styles.icon]}>
      <Icon name={icon} size={28} color={color} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { width: 56, height: 56, borderRadius: radii.floating, backgroundColor: colors.page },
  icon: { alignItems: "center", justifyContent: "center" },
}));
