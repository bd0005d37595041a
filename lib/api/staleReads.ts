import { accountApi } from "@/core/api/account";
import { authApi } from "@/core/api/auth";
import { collectionsApi } from "@/core/api/collections";
import { commentsApi } from "@/core/api/comments";
import { correctionsApi } from "@/core/api/corrections";
import type { Endpoint, Endpoints } from "@/core/api/endpoint";
import { feedApi } from "@/core/api/feed";
import { followsApi } from "@/core/api/follows";
import { groupsApi } from "@/core/api/groups";
import { harvestsApi } from "@/core/api/harvests";
import { importsApi } from "@/core/api/imports";
import { inboxApi } from "@/core/api/inbox";
import { leaderboardsApi } from "@/core/api/leaderboards";
import { likesApi } from "@/core/api/likes";
import { mapApi } from "@/core/api/map";
import { ownDataApi } from "@/core/api/ownData";
import { photosApi } from "@/core/api/photos";
import { profilesApi } from "@/core/api/profiles";
import { ratingsApi } from "@/core/api/ratings";
import { remindersApi } from "@/core/api/reminders";
import { reportsApi } from "@/core/api/reports";
import { reviewApi } from "@/core/api/review";
import { routesApi } from "@/core/api/routes";
import { shopApi } from "@/core/api/shop";
import { socialSignInApi } from "@/core/api/socialSignIn";
import { spotsApi } from "@/core/api/spots";
import { squaresApi } from "@/core/api/squares";
import { subscriptionApi } from "@/core/api/subscription";
import { visitsApi } from "@/core/api/visits";
import { zonesApi } from "@/core/api/zones";

function all<Api extends Endpoints>(api: Api): Api[keyof Api][] {
  return Object.values(api) as Api[keyof Api][];
}

/** Wherever a spot is shown or counted. Kept routes follow their own stops. */
const SPOTS: Endpoint[] = [
  ...[spotsApi, mapApi, feedApi, profilesApi, collectionsApi].flatMap<Endpoint>(all),
  ...[groupsApi, harvestsApi, remindersApi, reviewApi].flatMap<Endpoint>(all),
  ...[visitsApi, correctionsApi, inboxApi].flatMap<Endpoint>(all),
  routesApi.listOutings,
  routesApi.getRoute,
  importsApi.listImports,
  zonesApi.listPushSpots,
  squaresApi.surveySquares,
  reportsApi.listGroupReports,
];
const COMMENTS: Endpoint[] = [...all(commentsApi), ...all(feedApi), ...all(reviewApi)];
const ROUTES: Endpoint[] = [routesApi.listRoutes, routesApi.getRoute, routesApi.listOutings];
const EARNINGS: Endpoint[] = [accountApi.getMe, profilesApi.getProfile, ...all(leaderboardsApi)];
/** Wherever a forager's handle and cosmetics are shown. */
const FORAGERS: Endpoint[] = [
  ...EARNINGS,
  ...COMMENTS,
  ...all(profilesApi),
  ...all(followsApi),
  spotsApi.getSpot,
  groupsApi.listMembers,
  collectionsApi.getCollection,
];

/** Every rule that names a write applies to it. */
const RULES = [
  { after: [...all(authApi), ...all(socialSignInApi), ...all(ownDataApi)], stale: [] },
  { after: all(accountApi), stale: FORAGERS },
  { after: all(spotsApi), stale: [...SPOTS, ...COMMENTS, ...EARNINGS] },
  { after: [...all(photosApi), ...all(visitsApi), ...all(correctionsApi)], stale: SPOTS },
  { after: [visitsApi.answerGone], stale: EARNINGS },
  { after: all(inboxApi), stale: all(inboxApi) },
  { after: all(importsApi), stale: [...SPOTS, ...COMMENTS] },
  { after: all(ratingsApi), stale: [...SPOTS, ...EARNINGS] },
  { after: all(likesApi), stale: [spotsApi.getSpot] },
  { after: all(commentsApi), stale: COMMENTS },
  { after: all(harvestsApi), stale: [...all(harvestsApi), ...EARNINGS] },
  { after: all(collectionsApi), stale: all(collectionsApi) },
  { after: all(groupsApi), stale: all(groupsApi) },
  {
    after: [groupsApi.joinGroup, groupsApi.removeMember, groupsApi.deleteGroup],
    stale: [...SPOTS, ...COMMENTS, ...ROUTES],
  },
  { after: all(followsApi), stale: [...FORAGERS, ...all(inboxApi)] },
  { after: all(routesApi), stale: ROUTES },
  { after: all(zonesApi), stale: all(zonesApi) },
  { after: all(remindersApi), stale: all(remindersApi) },
  { after: all(shopApi), stale: [...all(shopApi), ...FORAGERS] },
  { after: all(subscriptionApi), stale: [...all(subscriptionApi), accountApi.getMe] },
  { after: [...all(reportsApi), ...all(reviewApi)], stale: [...SPOTS, ...FORAGERS] },
];

/** The writes that the app may send: those that have a rule above. */
export type WriteEndpoint = (typeof RULES)[number]["after"][number];

/** The paths of the reads that these writes can change. */
export function pathsStaleAfter(writes: Endpoint[]): Set<string> {
  const rules = RULES.filter(({ after }) => after.some((write) => writes.includes(write)));
  return new Set(rules.flatMap(({ stale }) => stale.map(({ path }) => path)));
}
