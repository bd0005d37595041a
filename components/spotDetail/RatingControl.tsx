import type { ReactNode } from "react";
import { View } from "react-native";
import { ownSpotMessage } from "@/core/api/ratings";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useRateSpot } from "@/hooks/spotDetail/use-rate-spot";
import { useUser } from "@/hooks/use-user";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

const STARS = [1, 2, 3, 4, 5];

export function RatingControl({ spot }: { spot: Spot }): ReactNode {
  const styles = useStyles();
  const { myStars, isWaiting, rate } = useRateSpot(spot);
  const isAuthor = useUser()?.id === spot.authorId;
  return (
    <View style={styles.control}>
      <Row spreads wraps>
        <AppText variant="label" style={styles.label}>
          {t("Your rating")}
        </AppText>
        <Row gap={0} role="radiogroup" aria-label={t("Your rating")} style={styles.stars}>
          {STARS.map((stars) => (
            <Touchable
              key={stars}
              role="radio"
              aria-label={t("{count, plural, one {# star} other {# stars}}", { count: stars })}
              aria-checked={stars === myStars}
              disabled={isAuthor}
              onPress={() => stars === myStars || rate(stars)}
              style={styles.star}
            >
              <Icon
                name={stars <= (myStars ?? 0) ? "star" : "star-outline"}
                size={28}
                color="star"
              />
            </Touchable>
          ))}
        </Row>
      </Row>
      {(isAuthor || isWaiting) && (
        <AppText variant="secondary" color="softInk" style={styles.note}>
          {isAuthor ? ownSpotMessage() : t("Your rating is waiting to sync.")}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  control: { paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.hairline },
  label: { paddingVertical: 4 },
  stars: { marginHorizontal: -8 },
  star: { alignItems: "center", justifyContent: "center" },
  note: { paddingBottom: space.xs },
}));
