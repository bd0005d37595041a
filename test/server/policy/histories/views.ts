import { expect } from "vitest";
import { distanceM } from "@/core/geo";
import { LINZ } from "@/test/support/factories";

const idOf = ({ id }) => id;
const placeOf = ({ id, lat, lng }) => `${id} at ${lat}, ${lng}`;
const sum = (numbers) => [...numbers].reduce((total, each) => total + each, 0);
const forEach = (things, read) => Promise.all(things.map(read));

/** An answer's body, or null for a 404. */
async function get(reader, path) {
  const { status, body } = await reader.request("get", path);
  if (status !== 200 && status !== 404) throw new Error(`${path} answered ${status}.`);
  return status === 200 ? body : null;
}
const list = async (reader, path) => (await get(reader, `${path}?limit=100`))?.items;

async function countOnMap(reader, query) {
  const { spots, clusters } = await get(reader, `/map?${query}`);
  return spots.length + sum(clusters.map(({ count }) => count));
}

/** Each way of seeing spots gives a pair: what the server shows a reader, and what it should. */
export const GUEST_VIEWS = {
  async "world map"(reader, world) {
    return [await countOnMap(reader, "bbox=-180,-85,180,85&zoom=1"), world.seenBy(reader).length];
  },
  async "town map of 3 stars or more"(reader, world) {
    const isGood = ({ stars }) => stars.size > 0 && sum(stars.values()) / stars.size >= 2.95;
    return [
      await countOnMap(reader, "bbox=14.2,48.2,14.4,48.4&zoom=13&minRating=3"),
      world.seenBy(reader).filter(isGood).length,
    ];
  },
  async "maps of ripe spots and of one's own"(reader, world) {
    const isRipe = (visit) => visit?.state === "ripe" && visit.seenOn >= "2027-08-31";
    const seen = world.seenBy(reader);
    return [
      await forEach(["ripe", "mine"], (filter) =>
        countOnMap(reader, `bbox=14,48,15,49&zoom=9&${filter}=true`),
      ),
      [
        seen.filter((spot) => isRipe(world.lastVisitOf(spot))).length,
        seen.filter(({ author }) => author === reader).length,
      ],
    ];
  },
  async nearby(reader, world) {
    const { items, total } = await get(reader, `/nearby?lat=${LINZ.lat}&lng=${LINZ.lng}`);
    const due = world.seenBy(reader).sort((a, b) => distanceM(LINZ, a) - distanceM(LINZ, b));
    return [
      [total, ...items.map(placeOf)],
      [due.length, ...due.map(placeOf)],
    ];
  },
  async spots(reader, world) {
    const due = ({ lat, lng, visibility, group, status, stars, likers, photoIds, access }) => ({
      access,
      lat,
      lng,
      visibility,
      status,
      photoIds,
      groupId: group?.id ?? null,
      ratingSum: sum(stars.values()),
      ratingCount: stars.size,
      myStars: stars.get(reader) ?? null,
      likeCount: likers.size,
      likedByMe: likers.has(reader),
    });
    return [
      await forEach(world.spots, ({ id }) => get(reader, `/spots/${id}`)),
      world.spots.map((spot) =>
        world.canSee(reader, spot) ? { ...due(spot), lastVisit: world.lastVisitOf(spot) } : null,
      ),
    ];
  },
  async comments(reader, world) {
    const due = (comments) => ({
      total: comments.length,
      items: comments.map(({ id }) => ({ id })).reverse(),
    });
    return [
      await forEach(world.spots, ({ id }) => get(reader, `/spots/${id}/comments`)),
      world.spots.map((spot) =>
        world.canSee(reader, spot) ? due(world.commentsFor(reader, spot)) : null,
      ),
    ];
  },
  async photos(reader, world) {
    const pictured = world.spots.filter(({ photoIds }) => photoIds.length > 0);
    const isServed = async ({ id, photoIds }) =>
      (await get(reader, `/spots/${id}/photos/${photoIds[0]}`)) !== null;
    return [
      await forEach(pictured, isServed),
      pictured.map((spot) => world.canSee(reader, spot) || world.canReview(reader, spot)),
    ];
  },
  async visits(reader, world) {
    const due = (spot) =>
      world.visitsOf(spot).map((visit) => ({
        id: visit.id,
        photoId: (world.isInAudience(reader, spot, visit) && visit.photoId) || null,
        isMine: visit.maker === reader,
        isDenied: Boolean(visit.isDenied),
      }));
    return [
      await forEach(world.spots, ({ id }) => list(reader, `/spots/${id}/visits`)),
      world.spots.map((spot) => (world.canSee(reader, spot) ? due(spot) : undefined)),
    ];
  },
  async "visits' photos"(reader, world) {
    const pictured = world.spots.flatMap((spot) =>
      spot.visits.filter(({ photoId }) => photoId).map((visit) => ({ spot, visit })),
    );
    const isServed = async ({ spot, visit }) =>
      (await get(reader, `/spots/${spot.id}/photos/${visit.photoId}`)) !== null;
    return [
      await forEach(pictured, isServed),
      pictured.map(({ spot, visit }) => world.isInAudience(reader, spot, visit)),
    ];
  },
  async profiles(reader, world) {
    const isOn = (owner) => (spot) =>
      spot.author === owner && (spot.visibility === "public" || reader === owner);
    return [
      await forEach(world.foragers, async ({ id }) =>
        (await list(reader, `/foragers/${id}/spots`)).map(idOf),
      ),
      world.foragers.map((owner) => world.seenBy(reader).filter(isOn(owner)).map(idOf).reverse()),
    ];
  },
  async "others' routes, and their GPX"(reader, world) {
    const others = world.routes.filter(({ owner }) => owner !== reader);
    const shown = async ({ id }) => {
      const route = await get(reader, `/routes/${id}`);
      const { status, body } = await reader.request("get", `/routes/${id}/gpx`);
      const places = [...String(body).matchAll(/lat="(.+?)" lon="(.+?)"/g)];
      return { route, status, places: [...new Set(places.map(([, lat, lng]) => `${lat} ${lng}`))] };
    };
    const due = (route) => {
      if (!world.canRead(reader, route)) return { route: null, status: 404, places: [] };
      const seen = world.seenBy(reader, route.stops);
      // With no streets, each leg is the straight line between its stops.
      const legs = seen.slice(1).map((spot, index) => ({
        distanceM: expect.closeTo(distanceM(seen[index], spot), -0.5),
      }));
      const stops = seen.map(({ id, lat, lng }) => ({ spot: { id, lat, lng } }));
      const places = seen.map(({ lat, lng }) => `${lat.toFixed(6)} ${lng.toFixed(6)}`);
      return {
        route: { stopSpotIds: seen.map(idOf), stops, legs },
        ...(legs.length > 0 ? { status: 200, places } : { status: 409, places: [] }),
      };
    };
    return [await forEach(others, shown), others.map(due)];
  },
  async collections(reader, world) {
    const rows = async ({ collectionId }) =>
      (await list(reader, `/collections/${collectionId}/spots`)).map(
        ({ spot }) => spot && placeOf(spot),
      );
    const due = (owner) =>
      [...owner.collected]
        .map((spot) => (world.canSee(reader, spot) ? placeOf(spot) : null))
        .filter((row) => row || reader === owner);
    return [await forEach(world.foragers, rows), world.foragers.map(due)];
  },
};

export const FORAGER_VIEWS = {
  ...GUEST_VIEWS,
  async "groups' spots"(reader, world) {
    const due = (group) =>
      world
        .seenBy(reader)
        .filter((spot) => spot.group === group)
        .map(idOf)
        .reverse();
    return [
      await forEach(world.groups, async ({ id }) =>
        (await list(reader, `/groups/${id}/spots`))?.map(idOf),
      ),
      world.groups.map((group) => (group.members.has(reader) ? due(group) : undefined)),
    ];
  },
  async "groups' outings"(reader, world) {
    const due = (group) =>
      world.routes
        .filter((route) => route.group === group)
        .map(({ id, stops }) => [id, world.seenBy(reader, stops).length]);
    return [
      await forEach(world.groups, async ({ id }) =>
        (await list(reader, `/groups/${id}/outings`))?.map((each) => [
          each.id,
          each.snackTypes.length,
        ]),
      ),
      world.groups.map((group) => (group.members.has(reader) ? due(group).sort() : undefined)),
    ];
  },
  async "review list"(reader, world) {
    const { body } = await reader.request("get", "/review");
    const due = world.spots.filter((spot) => spot.openReports > 0 && world.canReview(reader, spot));
    return [(body.items ?? []).map(({ spot }) => placeOf(spot)).sort(), due.map(placeOf).sort()];
  },
  async corrections(reader, world) {
    return [
      await forEach(world.spots, async ({ id }) =>
        ((await list(reader, `/spots/${id}/corrections`)) ?? []).map(idOf),
      ),
      world.spots.map((spot) => world.correctionsFor(reader, spot).map(idOf)),
    ];
  },
  async inbox(reader, world) {
    const items = world.inboxOf(reader).map(({ kind, isRead, spot, named }) => ({
      kind,
      isRead,
      spot: spot ? { id: spot.id } : null,
      forager: named ? { id: named.id } : null,
    }));
    return [
      await get(reader, "/inbox?limit=100"),
      { items, unreadCount: items.filter(({ isRead }) => !isRead).length },
    ];
  },
  async feed(reader, world) {
    const spots = world.seenBy(reader).filter(({ author }) => reader.follows.has(author));
    const comments = world.spots
      .flatMap((spot) => world.commentsFor(reader, spot))
      .filter(({ writer }) => reader.follows.has(writer));
    return [
      (await list(reader, "/feed")).map(idOf).sort(),
      [...spots, ...comments].map(idOf).sort(),
    ];
  },
  async "saved routes"(reader, world) {
    const shown = ({ stops, legs }) => [
      legs.length,
      ...stops.map(({ spot }) => spot && placeOf(spot)),
    ];
    const due = ({ stops }) => [
      Math.max(0, world.seenBy(reader, stops).length - 1),
      ...stops.map((spot) => (world.canSee(reader, spot) ? placeOf(spot) : null)),
    ];
    return [
      (await list(reader, "/routes")).map(shown).sort(),
      world.routes
        .filter(({ owner }) => owner === reader)
        .map(due)
        .sort(),
    ];
  },
  async harvests(reader, world) {
    const named = (await list(reader, "/harvests")).filter(({ spotTitle }) => spotTitle !== null);
    return [
      named.map(({ spotId }) => spotId).sort(),
      world.seenBy(reader, reader.harvested).map(idOf).sort(),
    ];
  },
  async reminders(reader, world) {
    const spots = (await list(reader, "/reminders")).flatMap(({ spot }) => spot ?? []);
    return [spots.map(placeOf).sort(), world.seenBy(reader, reader.reminded).map(placeOf).sort()];
  },
};
