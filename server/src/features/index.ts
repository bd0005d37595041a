import { accountFeature } from "./account/accountFeature";
import { authFeature } from "./auth/authFeature";
import { healthFeature } from "./health/healthFeature";
import { spotsFeature } from "./spots/spotsFeature";

export const FEATURES = [accountFeature, authFeature, healthFeature, spotsFeature];
