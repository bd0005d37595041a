import type { Wiring } from "@/lib/wiring";
import { DevFrame } from "./DevFrame";
import { standInLocator } from "./standInLocator";

export const wiring: Wiring = { locator: standInLocator, Frame: DevFrame };
