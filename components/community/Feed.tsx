import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { feedApi, type FeedItem } from "@/core/api/feed";
import { profilesApi } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useAccountId } from "@/hooks/use-user";
import { formatAge } from "@/lib/format/dates";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { ForagerName } from "../foragers/ForagerName";
import { SpotRow } from "../spots/SpotRow";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { PagedList } from "../ui/PagedList";

const deeds = () => ({ spot: t("pinned a spot"), comment: t("commented") });

function FeedCard({
  item: { kind, author, spot, text, createdAt },
}: {
  item: FeedItem;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ForagerName forager={author} detail={`${deeds()[kind]} · ${formatAge(createdAt)}`} />
      {text !== null && <AppText style={styles.comment}>{text}</AppText>}
      <SpotRow spot={spot} />
    </Card>
  );
}

export function Feed({ onOpenLeaderboards }: { onOpenLeaderboards: () => void }): ReactNode {
  const navigation = useNavigation();
  const feed = useApiPages(feedApi.listFeed, {});
  const profile = useApiQuery(
    profilesApi.getProfile,
    { params: { id: useAccountId() ?? "" } },
    { enabled: !feed.data?.length },
  );
  const followsAnyone = Boolean(profile.data?.followingCount);
  return (
    <PagedList
      query={feed}
      keyOf={({ kind, id }) => kind + id}
      renderItem={(item) => <FeedCard item={item} />}
      empty={{
        icon: "newspaper-outline",
        title: followsAnyone
          ? t("Nothing yet from the foragers you follow")
          : t("Follow foragers to see their finds"),
        message: t("Their new spots and comments will show here."),
        action: { label: t("See the leaderboards"), onPress: onOpenLeaderboards },
        secondAction: {
          label: t("Search by handle"),
          onPress: () => navigation.navigate("FindForager"),
        },
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 2, paddingTop: space.sm, paddingBottom: 4, paddingHorizontal: 14 },
  comment: {
    marginTop: 4,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
}));
