import { Fragment, type ComponentType, type PropsWithChildren } from "react";
import { deviceLocator } from "./location/deviceLocator";
import type { Locator } from "./location/locator";
import { devicePushGateway } from "./push/devicePushGateway";
import type { PushGateway } from "./push/pushGateway";

/** The one place that says which implementation stands behind each of the app's interfaces. */
export interface Wiring {
  locator: Locator;
  pushGateway: PushGateway;
  /** Wraps the screens. */
  Frame: ComponentType<PropsWithChildren>;
}

export const wiring: Wiring = {
  locator: deviceLocator,
  pushGateway: devicePushGateway,
  Frame: Fragment,
};
