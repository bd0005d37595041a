import type { ReactNode } from "react";
import { View } from "react-native";
import { leaderboardsApi, type Board } from "@/core/api/leaderboards";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { Notice } from "../ui/Notice";
import { StandingCard } from "./StandingCard";

/** Stands above a leaderboard on which the user would have to look for themselves. */
export function OwnStanding({ board }: { board: Board }): ReactNode {
  const styles = useStyles();
  const { data } = useApiQuery(leaderboardsApi.getOwnStanding, { query: board });
  if (!data) return null;
  return (
    <View role="group" aria-label={t("Your place")} style={styles.own}>
      {data.standing ? (
        <StandingCard standing={data.standing} />
      ) : (
        <Notice
          tone="quiet"
          icon="trophy-outline"
          text={t("Pin a spot, rate one or log a harvest to join this leaderboard.")}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  own: {
    width: "100%",
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
