import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { mapApi } from "@/core/api/map";
import type { Spot } from "@/core/api/spots";
import { visitsApi, type VisitAddress } from "@/core/api/visits";
import type { LatLng } from "@/core/geo";
import { addMonths } from "@/core/seasons";
import { DAY_MS, shiftedBy } from "@/core/time";
import { isSeenRipe, type VisitState } from "@/core/visits";
import { sendCall, type Caller } from "@/lib/api/transport";
import { packageFile } from "@/server/src/packageFiles";
import type { FakeBackend } from "./fakeBackend";
import { SAMPLE_HANDLES, sampleForagers } from "./sampleForagers";
import { Dice } from "./town/Dice";

const SPOTS_WALKED_PAST = 60;
const PHOTO_COUNT = 3;

export async function leaveVisit(
  visitor: Caller,
  { id }: Spot,
  state: VisitState,
  daysAgo: number,
): Promise<VisitAddress> {
  const params = { id, visitId: randomUUID() };
  const seenAt = shiftedBy(new Date(), -daysAgo * DAY_MS).toISOString();
  await sendCall(visitor, visitsApi.createVisit, { params, body: { state, seenAt } });
  return params;
}

/** A drawing of the spot's fruit, scattered on green. */
async function samplePhoto({ snackType }: Spot, dice: Dice): Promise<Buffer> {
  const input = await sharp(packageFile(`assets/glyphs/${snackType}.svg`))
    .resize(170)
    .toBuffer();
  const places = Array.from({ length: 12 }, (_, place) => ({
    input,
    left: (place % 4) * 200 + dice.roll(0, 30),
    top: Math.floor(place / 4) * 200 + dice.roll(0, 30),
  }));
  const create = { width: 800, height: 600, channels: 3, background: "#B5D19A" } as const;
  return sharp({ create }).composite(places).jpeg().toBuffer();
}

/** Gives the sample spots visits that suit today's month, unless recent ones still show. */
export async function visitSampleSpots(backend: FakeBackend, centre: LatLng): Promise<void> {
  const [dice, foragers] = [new Dice(11), await sampleForagers(backend)];
  const { items } = await sendCall(foragers[0], mapApi.listNearby, {
    query: { ...centre, limit: SPOTS_WALKED_PAST },
  });
  const samples = items.filter(
    ({ author, isPoisonous }) => author && SAMPLE_HANDLES.includes(author.handle) && !isPoisonous,
  );
  if (samples.some(({ lastVisit }) => isSeenRipe(lastVisit, new Date()))) return;

  const month = new Date().getMonth() + 1;
  const ripe = samples.filter(({ seasonMonths }) => seasonMonths.includes(month));
  for (const [place, spot] of ripe.entries()) {
    const visitor = dice.pick(foragers);
    await leaveVisit(dice.pick(foragers), spot, "unripe", dice.roll(14, 28));
    const params = {
      ...(await leaveVisit(visitor, spot, "ripe", dice.roll(0, 4))),
      photoId: randomUUID(),
    };
    if (place < PHOTO_COUNT)
      await sendCall(visitor, visitsApi.uploadVisitPhoto, {
        params,
        body: await samplePhoto(spot, dice),
      });
  }
  for (const [place, spot] of samples.filter((sample) => !ripe.includes(sample)).entries()) {
    const isComing = [1, 2].some((later) => spot.seasonMonths.includes(addMonths(month, later)));
    const state = place % 20 === 4 ? "gone" : isComing ? "unripe" : "over";
    if (place % 4 === 0) await leaveVisit(dice.pick(foragers), spot, state, dice.roll(1, 20));
  }
}
