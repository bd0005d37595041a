import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { groupsApi, type Group } from "@/core/api/groups";
import { MAX_PAGE_SIZE } from "@/core/api/paging";
import { useApiPages } from "../use-api-query";
import { useEveryPage } from "../use-every-page";

/** The groups that a spot or route can be shared with. */
export function useGroupChoices(): UseInfiniteQueryResult<Group[]> {
  const groups = useApiPages(groupsApi.listGroups, { query: { limit: MAX_PAGE_SIZE } });
  useEveryPage(groups);
  return groups;
}
