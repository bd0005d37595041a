import { Fragment, type ComponentType, type PropsWithChildren } from "react";
import type { Billing } from "./billing/billing";
import { deviceLocator } from "./locator/deviceLocator";
import type { Locator } from "./locator/locator";
import { devicePushGateway } from "./push/devicePushGateway";
import type { PushGateway } from "./push/pushGateway";

/** The one place that says which implementation stands behind each of the app's interfaces. */
export interface Wiring {
  locator: Locator;
  pushGateway: PushGateway;
  /** Null where nothing can be bought. docs/releasing.md says how a store build sets it. */
  billing: Billing | null;
  /** Wraps the screens. */
  Frame: ComponentType<PropsWithChildren>;
}

export const wiring: Wiring = {
  locator: deviceLocator,
  pushGateway: devicePushGateway,
  billing: null,
  Frame: Fragment,
};
