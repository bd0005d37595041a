import { accountFeature } from "./account/accountFeature";
import { authFeature } from "./auth/authFeature";
import { commentsFeature } from "./comments/commentsFeature";
import { groupsFeature } from "./groups/groupsFeature";
import { harvestsFeature } from "./harvests/harvestsFeature";
import { healthFeature } from "./health/healthFeature";
import { likesFeature } from "./likes/likesFeature";
import { moderationFeature } from "./moderation/moderationFeature";
import { photosFeature } from "./photos/photosFeature";
import { placesFeature } from "./places/placesFeature";
import { ratingsFeature } from "./ratings/ratingsFeature";
import { remindersFeature } from "./reminders/remindersFeature";
import { spotsFeature } from "./spots/spotsFeature";
import { zonesFeature } from "./zones/zonesFeature";

export const FEATURES = [
  accountFeature,
  authFeature,
  commentsFeature,
  groupsFeature,
  harvestsFeature,
  healthFeature,
  likesFeature,
  moderationFeature,
  photosFeature,
  placesFeature,
  ratingsFeature,
  remindersFeature,
  spotsFeature,
  zonesFeature,
];
