import type { Wiring } from "@/lib/wiring";
import { DevFrame } from "./DevFrame";
import { localPushGateway } from "./localPushGateway";
import { standInLocator } from "./standInLocator";

export const wiring: Wiring = {
  locator: standInLocator,
  pushGateway: localPushGateway,
  Frame: DevFrame,
};
