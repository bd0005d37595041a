import type { SpotTrace } from "./spotShapes";

function isObject(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}

function isSpot(value: unknown): value is SpotTrace {
  return isObject(value) && "id" in value && "lat" in value && "snackType" in value;
}

function search(value: unknown): SpotTrace[] {
  if (isSpot(value)) return [value];
  return isObject(value) ? Object.values(value).flatMap(search) : [];
}

const searched = new WeakMap<object, SpotTrace[]>();

/** Every spot in an answer, however deep. */
export function spotsIn(answer: unknown): SpotTrace[] {
  if (!isObject(answer)) return [];
  const spots = searched.get(answer) ?? search(answer);
  searched.set(answer, spots);
  return spots;
}

function isEntryFor(item: unknown, ids: Set<string>): boolean {
  const spot = isObject(item) && "spot" in item ? item.spot : item;
  return isSpot(spot) && ids.has(spot.id);
}

/** Takes the entries for these spots out of a map or a list's pages. Other answers stay whole. */
export function withoutListed(answer: unknown, ids: Set<string>): unknown {
  if (!isObject(answer)) return answer;
  if ("pages" in answer && Array.isArray(answer.pages)) {
    return { ...answer, pages: answer.pages.map((page) => withoutListed(page, ids)) };
  }
  if ("spots" in answer && Array.isArray(answer.spots)) {
    return { ...answer, spots: answer.spots.filter((spot) => !isEntryFor(spot, ids)) };
  }
  if ("items" in answer && Array.isArray(answer.items)) {
    const items = answer.items.filter((item) => !isEntryFor(item, ids));
    const lostCount = answer.items.length - items.length;
    return {
      ...answer,
      items,
      ...("total" in answer && { total: Number(answer.total) - lostCount }),
    };
  }
  return answer;
}

export function holdsAny(answer: unknown, ids: Set<string>): boolean {
  return spotsIn(answer).some(({ id }) => ids.has(id));
}
