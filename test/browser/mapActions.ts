import type { Page } from "@playwright/test";
import type { MapCircle, MapLine, MapPin } from "@/components/map/mapProps";

const IN_VIEW = ":visible:not([aria-hidden=true] *)";
const HOLD_MS = 700;

/** The map of the screen in view. */
export function mapOf(page: Page) {
  return page.locator(`.maplibregl-map${IN_VIEW}`).last();
}

/** By name: "Plum spot", "Fig spot, private", "Pear spot, stop 2", "Cluster of 3 spots", "Pin". */
export function marker(page: Page, name: string | RegExp) {
  return mapOf(page).getByLabel(name, { exact: true });
}

/** How many spots the markers and clusters stand for. */
export async function countOnMap(page: Page) {
  const names = await marker(page, / spot/).evaluateAll((all) => all.map((one) => one.ariaLabel));
  return names.reduce((sum, name) => sum + Number(name.match(/^Cluster of (\d+)/)?.[1] ?? 1), 0);
}

/** Holds a finger on a point of the screen. */
export async function longPressMap(page: Page, point = { x: 120, y: 230 }) {
  await mapOf(page).locator("canvas").waitFor();
  const device = await page.context().newCDPSession(page);
  await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] });
  // Timed in the page, so that a busy machine cannot cut the hold short.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), HOLD_MS);
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await device.detach();
}

export async function dragPin(page: Page, right: number, down: number) {
  await marker(page, "Pin").hover();
  const { x, y, width, height } = await marker(page, "Pin").boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 4 });
  await page.mouse.up();
}

interface Drawn {
  lines: MapLine[];
  circles: MapCircle[];
  pin: MapPin | null;
}

/** The props of the map's component, and the MapLibre map that it holds. */
function partsOfMap(page: Page) {
  return mapOf(page).evaluateHandle((element) => {
    const root = document.getElementById("root");
    const rootKey = Object.keys(root).find((key) => key.startsWith("__reactContainer"));
    const waiting = [[root[rootKey].stateNode.current, null]];
    const parts = { props: null, map: null };
    for (const [fiber, above] of waiting) {
      const { value, onCameraChange } = fiber.memoizedProps ?? {};
      const props = onCameraChange ? fiber.memoizedProps : above;
      if (fiber.stateNode === element) parts.props = props;
      if (value?.getContainer?.() === element) parts.map = value;
      for (let child = fiber.child; child; child = child.sibling) waiting.push([child, props]);
    }
    return parts;
  });
}

/** What the map was given to draw. */
export async function drawnOnMap(page: Page): Promise<Drawn> {
  return (await partsOfMap(page)).evaluate(
    ({ props: { lines = [], circles = [], pin = null } }) => ({ lines, circles, pin }),
  );
}

/** The layers of the map's style that have something in view. */
export async function paintedOnMap(page: Page) {
  return (await partsOfMap(page)).evaluate(({ map }) => [
    ...new Set(map?.queryRenderedFeatures().map(({ layer }) => layer.id)),
  ]);
}

export async function drawnLines(page: Page) {
  return (await drawnOnMap(page)).lines;
}
