import { z } from "zod";
import { neededSetting } from "../../../settingFields";

/** What both stores need. */
export const productSettings = z.object({
  PREMIUM_PRODUCT_ID: neededSetting,
  // Such purchases cost nothing, but the stores' reviewers make them.
  ACCEPT_SANDBOX_PURCHASES: z.stringbool("Use true or false.").default(false),
});
