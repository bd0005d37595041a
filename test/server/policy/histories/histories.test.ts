import { describe, expect, test } from "vitest";
import { collectionsApi } from "@/core/api/collections";
import { formatCoordinates } from "@/core/geo";
import { SECOND_MS } from "@/core/time";
import { TEST_ACCOUNTS } from "@/dev/testAccounts";
import { Dice } from "@/dev/town/Dice";
import { idsOf } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { ACTS } from "./acts";
import { ROUTE_ACTS } from "./routeActs";
import { FORAGER_VIEWS, GUEST_VIEWS } from "./views";
import { VISIT_ACTS } from "./visitActs";
import { STARTED_AT, World } from "./World";

/** Set HISTORIES for a longer search. */
const SEEDS = Array.from({ length: Number(process.env.HISTORIES ?? 2) }, (_, index) => index + 1);
const ROUNDS = 2;
const ACTS_PER_ROUND = 115;
const EVERY_ACT = { ...ACTS, ...VISIT_ACTS, ...ROUTE_ACTS };

const times = (count, name) => Array(count).fill(name);
const OPENING = [...times(8, "join"), ...times(12, "follow")];
const LOTTERY = Object.entries(EVERY_ACT).flatMap(([name, { often }]) => times(2 * often, name));

describe("after any history, each reader sees exactly what the rules allow", () => {
  const server = serverPerTest();

  async function newWorld() {
    server.clock.set(STARTED_AT);
    const others = ["ash", "birch", "cedar", "damson"].map((handle) =>
      server.forager(handle, { isPremium: true }),
    );
    const [admin, ...foragers] = await Promise.all([
      server.forager(TEST_ACCOUNTS.Admin.handle, { isPremium: true }),
      ...others,
    ]);
    const world = new World(admin, foragers);
    for (const forager of world.foragers) {
      const body = { name: "Favourites", isPublic: true };
      forager.collectionId = (await forager.call(collectionsApi.createCollection, { body })).id;
    }
    return world;
  }

  async function perform(name, world, dice) {
    const { by, plan } = EVERY_ACT[name];
    const drawn = {
      world,
      dice,
      actor: dice.pick(world.foragers),
      spot: dice.pick(world.spots.slice(-7)),
      group: dice.pick(world.groups),
    };
    const actor = by?.(drawn) ?? drawn.actor;
    const other = dice.pick(world.foragers.filter((each) => each !== actor));
    const { request, refusal, effect } = plan({ ...drawn, actor, other });

    server.clock.advance(SECOND_MS);
    const { status, body } = await actor.request(...request);
    expect(status < 300 ? "done" : status, `${name} by ${actor.handle}`).toBe(refusal || "done");
    if (!refusal) effect(body);
  }

  async function compareViews(world) {
    for (const reader of [server.guest, ...world.foragers]) {
      for (const [name, view] of Object.entries(reader.handle ? FORAGER_VIEWS : GUEST_VIEWS)) {
        const [shown, due] = await view(reader, world);
        expect({ shown }, `${name} for ${reader.handle ?? "a guest"}`).toMatchObject({
          shown: due,
        });
      }
    }
    for (const spot of world.spots) {
      const page = await (await fetch(`${server.url}/s/${spot.id}`)).text();
      expect(page.includes(formatCoordinates(spot)), "share page").toBe(
        world.canSee(server.guest, spot),
      );
    }
    for (const route of world.routes) {
      const page = await (await fetch(`${server.url}/r/${route.id}`)).text();
      const due = world.canRead(server.guest, route) ? world.seenBy(server.guest, route.stops) : [];
      expect(
        idsOf(route.stops).filter((id) => page.includes(id)),
        "route page",
      ).toEqual(idsOf(due));
    }
  }

  test.each(SEEDS)("history %i", async (seed) => {
    const [world, dice] = [await newWorld(), new Dice(seed)];
    const step = async (name) => {
      while (world.groups.length < 2) await perform("found", world, dice);
      await perform(name, world, dice);
    };
    for (const name of OPENING) await step(name);
    while (world.spots.length < 6) await step("create");
    while (world.routes.length < 2) await step("saveRoute");

    for (let round = 0; round < ROUNDS; round++) {
      // The map's counts are so partly folded and partly pending when they are read.
      await server.runJobs();
      for (let count = 0; count < ACTS_PER_ROUND; count++) await step(dice.pick(LOTTERY));
      await compareViews(world);
    }
  });
});
