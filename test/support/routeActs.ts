import { collectionsApi } from "@/core/api/collections";
import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { SNACK_TYPES } from "@/core/snacks";
import { idsOf } from "./communityActs";

/** Spots so many metres east of `origin`: an apple, a pear, a plum, a cherry, a fig and so on. */
export async function dropRow(author, origin, metresEast: number[], fields = {}) {
  const spots = [];
  for (const [index, eastM] of metresEast.entries()) {
    const snackType = SNACK_TYPES[index % SNACK_TYPES.length];
    spots.push(await author.dropSpot({ ...offsetBy(origin, 0, eastM), snackType, ...fields }));
  }
  return spots;
}

export const evenly = (count: number, apartM = 100) =>
  Array.from({ length: count }, (_, index) => index * apartM);

export const saveRoute = (forager, spots, fields = {}) =>
  forager.call(routesApi.createRoute, {
    body: { name: "Sunday round", mode: "walk", stopSpotIds: idsOf(spots), ...fields },
  });

export const shareRoute = (owner, { id }, fields = {}) =>
  owner.call(routesApi.updateRoute, { params: { id }, body: { visibility: "link", ...fields } });

export const collect = (owner, { id }, spot) =>
  owner.call(collectionsApi.addCollectionSpot, { params: { id, spotId: spot.id } });

export async function createCollection(owner, fields = {}, spots = []) {
  const body = { name: "Jam fruit", ...fields };
  let collection = await owner.call(collectionsApi.createCollection, { body });
  for (const spot of spots) collection = await collect(owner, collection, spot);
  return collection;
}

/** Moves the server's clock past the end of a test login's premium, and signs in again. */
export function downgrade(server, { handle, user }) {
  server.clock.set(user.premiumUntil);
  return server.forager(handle);
}
