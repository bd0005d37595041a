import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { likesApi } from "@/core/api/likes";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { tick } from "@/lib/feedback/haptics";
import { noteWrittenSpot } from "@/lib/spots/knownSpots";
import { TOUCH_SIZE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** Its target reaches beyond this on both sides. */
export const LIKE_WIDTH = 24;

export function LikeButton({ spot }: { spot: Spot }): ReactNode {
  const like = useApiWrite(likesApi.likeSpot, { onSuccess: noteWrittenSpot });
  const unlike = useApiWrite(likesApi.unlikeSpot, { onSuccess: noteWrittenSpot });
  const isSending = like.isPending || unlike.isPending;
  const isLiked = isSending ? like.isPending : spot.likedByMe;
  const count = spot.likeCount + Number(isLiked) - Number(spot.likedByMe);

  const toggle = (): void => {
    if (isSending) return;
    tick();
    (isLiked ? unlike : like).send({ params: { id: spot.id } });
  };

  return (
    <Touchable
      role="checkbox"
      aria-label={t("Like, {count, plural, one {# like} other {# likes}}", { count })}
      aria-checked={isLiked}
      onPress={toggle}
      style={styles.heart}
    >
      <Icon name={isLiked ? "heart" : "heart-outline"} size={26} color="berry" />
      <AppText variant="pill" color="berry">
        {count}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heart: { alignItems: "center", marginHorizontal: (LIKE_WIDTH - TOUCH_SIZE) / 2, paddingTop: 2 },
});
