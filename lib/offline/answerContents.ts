import type { LatLng } from "@/core/geo";

/** A spot in any of the shapes that answers carry it in. */
export interface SpotTrace extends LatLng {
  id: string;
  groupId?: string | null;
}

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

/** Takes the entries that hold any of these spots out of a list's pages. Other answers stay whole. */
export function withoutListed(answer: unknown, ids: Set<string>): unknown {
  if (!isObject(answer)) return answer;
  if ("pages" in answer && Array.isArray(answer.pages)) {
    return { ...answer, pages: answer.pages.map((page) => withoutListed(page, ids)) };
  }
  if ("items" in answer && Array.isArray(answer.items)) {
    return { ...answer, items: answer.items.filter((item) => !holdsAny(item, ids)) };
  }
  return answer;
}

export function holdsAny(answer: unknown, ids: Set<string>): boolean {
  return spotsIn(answer).some(({ id }) => ids.has(id));
}
