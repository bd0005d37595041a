import type { ReactNode } from "react";
import { followsApi } from "@/core/api/follows";
import { useApiPages } from "@/hooks/use-api-query";
import { ForagersOnly } from "../ui/ForagersOnly";
import { Screen } from "../ui/Screen";
import { ForagerList } from "./ForagerList";

const LISTS = {
  Followers: { endpoint: followsApi.listFollowers, emptyTitle: "No followers yet" },
  Following: { endpoint: followsApi.listFollowing, emptyTitle: "Not following anyone yet" },
};

const EXPLANATION = "Following a forager puts their new spots and comments in your feed.";

export function FollowsScreen({
  foragerId,
  list,
}: {
  foragerId: string;
  list: keyof typeof LISTS;
}): ReactNode {
  const { endpoint, emptyTitle } = LISTS[list];
  const foragers = useApiPages(endpoint, { params: { id: foragerId } });
  return (
    <Screen title={list} scrolls={false}>
      <ForagersOnly icon="people-outline" title="See who follows whom" message={EXPLANATION}>
        <ForagerList
          query={foragers}
          empty={{ icon: "people-outline", title: emptyTitle, message: EXPLANATION }}
        />
      </ForagersOnly>
    </Screen>
  );
}
