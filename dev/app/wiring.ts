import type { Wiring } from "@/lib/wiring";
import { DevFrame } from "./DevFrame";
import { localBilling } from "./localBilling";
import { localPushGateway } from "./localPushGateway";
import { standInLocator } from "./standInLocator";

export const wiring: Wiring = {
  locator: standInLocator,
  pushGateway: localPushGateway,
  billing: localBilling,
  Frame: DevFrame,
};
