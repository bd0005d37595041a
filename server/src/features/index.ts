import { accountFeature } from "./account/accountFeature";
import { authFeature } from "./auth/authFeature";
import { collectionsFeature } from "./collections/collectionsFeature";
import { commentsFeature } from "./comments/commentsFeature";
import { correctionsFeature } from "./corrections/correctionsFeature";
import { feedFeature } from "./feed/feedFeature";
import { followsFeature } from "./follows/followsFeature";
import { groupsFeature } from "./groups/groupsFeature";
import { harvestsFeature } from "./harvests/harvestsFeature";
import { healthFeature } from "./health/healthFeature";
import { importsFeature } from "./imports/importsFeature";
import { inboxFeature } from "./inbox/inboxFeature";
import { leaderboardsFeature } from "./leaderboards/leaderboardsFeature";
import { legalFeature } from "./legal/legalFeature";
import { likesFeature } from "./likes/likesFeature";
import { mailingsFeature } from "./mailings/mailingsFeature";
import { mapFeature } from "./map/mapFeature";
import { moderationFeature } from "./moderation/moderationFeature";
import { ownDataFeature } from "./ownData/ownDataFeature";
import { photosFeature } from "./photos/photosFeature";
import { placesFeature } from "./places/placesFeature";
import { plantsFeature } from "./plants/plantsFeature";
import { premiumFeature } from "./premium/premiumFeature";
import { profilesFeature } from "./profiles/profilesFeature";
import { ratingsFeature } from "./ratings/ratingsFeature";
import { remindersFeature } from "./reminders/remindersFeature";
import { routesFeature } from "./routes/routesFeature";
import { serverInfoFeature } from "./serverInfo/serverInfoFeature";
import { shareFeature } from "./share/shareFeature";
import { shopFeature } from "./shop/shopFeature";
import { socialSignInFeature } from "./socialSignIn/socialSignInFeature";
import { spotsFeature } from "./spots/spotsFeature";
import { suggestionsFeature } from "./suggestions/suggestionsFeature";
import { tilesFeature } from "./tiles/tilesFeature";
import { visitsFeature } from "./visits/visitsFeature";
import { zonesFeature } from "./zones/zonesFeature";

export const FEATURES = [
  accountFeature,
  authFeature,
  collectionsFeature,
  commentsFeature,
  correctionsFeature,
  feedFeature,
  followsFeature,
  groupsFeature,
  harvestsFeature,
  healthFeature,
  importsFeature,
  inboxFeature,
  leaderboardsFeature,
  legalFeature,
  likesFeature,
  mailingsFeature,
  mapFeature,
  moderationFeature,
  ownDataFeature,
  photosFeature,
  placesFeature,
  plantsFeature,
  premiumFeature,
  profilesFeature,
  ratingsFeature,
  remindersFeature,
  routesFeature,
  serverInfoFeature,
  shareFeature,
  shopFeature,
  socialSignInFeature,
  spotsFeature,
  suggestionsFeature,
  tilesFeature,
  visitsFeature,
  zonesFeature,
];
