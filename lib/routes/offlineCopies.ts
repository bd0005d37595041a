import type { SavedRoute } from "@/core/api/routes";

function sizeOf(route: SavedRoute): number {
  return JSON.stringify(route).length;
}

function withoutDirections(route: SavedRoute): SavedRoute {
  return { ...route, legs: route.legs.map(({ steps: _steps, ...leg }) => leg) };
}

/** As many routes as fit in so many characters. Written directions get only the room left over. */
export function copiesWithin(routes: SavedRoute[], characters: number): SavedRoute[] {
  let room = characters;
  const takeRoom = (size: number): boolean => {
    if (size > room) return false;
    room -= size;
    return true;
  };
  return routes
    .map((whole) => ({ whole, brief: withoutDirections(whole) }))
    .filter(({ brief }) => takeRoom(sizeOf(brief)))
    .map(({ whole, brief }) => (takeRoom(sizeOf(whole) - sizeOf(brief)) ? whole : brief));
}
