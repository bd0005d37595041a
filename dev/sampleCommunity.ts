import { randomUUID } from "node:crypto";
import { commentsApi } from "@/core/api/comments";
import { likesApi } from "@/core/api/likes";
import { ratingsApi } from "@/core/api/ratings";
import { spotsApi } from "@/core/api/spots";
import { distanceM, type LatLng } from "@/core/geo";
import { HOUR_MS } from "@/core/time";
import { sendCall } from "@/lib/api/transport";
import type { Region } from "@/server/src/routing/Region";
import type { FakeBackend } from "./fakeBackend";
import { addSampleCases, CASE_SPOT_COUNT } from "./sampleCases";
import { sampleForagers } from "./sampleForagers";
import { sampleSpot } from "./sampleSpots";
import { Dice } from "./town/Dice";
import { pointsAlongStreets } from "./town/streetPoints";

const SPOT_COUNT = 120;
const RATED_SPOT_COUNT = 16;
const HOURS_BETWEEN_SPOTS = 5;
const COMMENTS = [
  "Plenty left on the far side.",
  "Worth the detour.",
  "The lowest branches are picked clean.",
];

/** Has sample accounts drop spots along the streets over past weeks, and rate the nearest ones. */
export async function addSampleCommunity(
  backend: FakeBackend,
  region: Region,
  centre: LatLng,
): Promise<void> {
  const { clock } = backend;
  const dice = new Dice(7);
  const farthestFirst = pointsAlongStreets(region, {
    count: SPOT_COUNT,
    seed: 7,
    centre,
    radiusM: 1100,
  }).sort((a, b) => distanceM(centre, b) - distanceM(centre, a));
  const foragers = await sampleForagers(backend);

  clock.advance(-SPOT_COUNT * HOURS_BETWEEN_SPOTS * HOUR_MS);
  for (const [index, position] of farthestFirst.entries()) {
    const isRated = index >= SPOT_COUNT - RATED_SPOT_COUNT;
    // Even in winter, the first view has something ripe.
    const month = isRated && index % 2 === 1 ? new Date().getMonth() + 1 : undefined;
    const author = dice.pick(foragers);
    const params = await sendCall(author, spotsApi.createSpot, {
      body: sampleSpot(position, dice, month),
    });
    for (const visitor of foragers.filter(
      (other) => isRated && other !== author && dice.chance(0.8),
    )) {
      await sendCall(visitor, ratingsApi.rateSpot, {
        params,
        body: { id: randomUUID(), stars: dice.roll(3, 5) },
      });
      if (dice.chance(0.6)) await sendCall(visitor, likesApi.likeSpot, { params });
      const text = `${dice.pick(COMMENTS)} (Sample comment)`;
      if (dice.chance(0.4))
        await sendCall(visitor, commentsApi.createComment, { params, body: { text } });
    }
    clock.advance(HOURS_BETWEEN_SPOTS * HOUR_MS);
  }
  const near = { count: CASE_SPOT_COUNT, seed: 8, centre, radiusM: 500 };
  await addSampleCases(backend, pointsAlongStreets(region, near), dice);
}
