import type { ReactNode } from "react";
import { followsApi } from "@/core/api/follows";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { ForagersOnly } from "../ui/ForagersOnly";
import { Screen } from "../ui/Screen";
import { ForagerList } from "./ForagerList";

const lists = () => ({
  followers: {
    endpoint: followsApi.listFollowers,
    title: t("Followers"),
    emptyTitle: t("No followers yet"),
  },
  following: {
    endpoint: followsApi.listFollowing,
    title: t("Following"),
    emptyTitle: t("Not following anyone yet"),
  },
});

export function FollowsScreen({
  foragerId,
  list,
}: {
  foragerId: string;
  list: "followers" | "following";
}): ReactNode {
  const { endpoint, title, emptyTitle } = lists()[list];
  const explanation = t("Following a forager puts their new spots and comments in your feed.");
  const foragers = useApiPages(endpoint, { params: { id: foragerId } });
  return (
    <Screen title={title} scrolls={false}>
      <ForagersOnly icon="people-outline" title={t("See who follows whom")} message={explanation}>
        <ForagerList
          query={foragers}
          empty={{ icon: "people-outline", title: emptyTitle, message: explanation }}
        />
      </ForagersOnly>
    </Screen>
  );
}
