import { accountFeature } from "./account/accountFeature";
import { authFeature } from "./auth/authFeature";
import { groupsFeature } from "./groups/groupsFeature";
import { harvestsFeature } from "./harvests/harvestsFeature";
import { healthFeature } from "./health/healthFeature";
import { spotsFeature } from "./spots/spotsFeature";

export const FEATURES = [
  accountFeature,
  authFeature,
  groupsFeature,
  harvestsFeature,
  healthFeature,
  spotsFeature,
];
