import { randomUUID } from "node:crypto";
import { commentsApi } from "@/core/api/comments";
import { correctionsApi } from "@/core/api/corrections";
import { followsApi } from "@/core/api/follows";
import { likesApi } from "@/core/api/likes";
import { ownDataApi } from "@/core/api/ownData";
import { ratingsApi } from "@/core/api/ratings";
import { spotsApi, type Spot } from "@/core/api/spots";
import { offsetBy, type LatLng } from "@/core/geo";
import { sendCall, type Caller } from "@/lib/api/transport";
import type { FakeBackend } from "./fakeBackend";
import { callerNamed, sampleForagers } from "./sampleForagers";
import { sampleSpot } from "./sampleSpots";
import { leaveVisit } from "./sampleVisits";
import { TEST_ACCOUNTS } from "./testAccounts";
import type { Dice } from "./town/Dice";

export const CASE_SPOT_COUNT = 4;

/** Fills the premium test login's inbox, and the admin's review with a former forager's spots. */
export async function addSampleCases(
  backend: FakeBackend,
  positions: LatLng[],
  dice: Dice,
): Promise<void> {
  const [bramble, sloe, quince] = await sampleForagers(backend);

  async function dropQuestionedSpots(author: Caller, places: LatLng[]): Promise<Spot> {
    const [params, felled] = await Promise.all(
      places.map((place) =>
        sendCall(author, spotsApi.createSpot, {
          body: { ...sampleSpot(place, dice), access: "public" },
        }),
      ),
    );
    await leaveVisit(sloe, felled, "gone", 1);
    const reason = "It stands behind the fence, a little further on. (Sample correction)";
    await sendCall(quince, correctionsApi.createCorrection, {
      params,
      body: { ...offsetBy(params, 20, 25), access: "ask", reason },
    });
    return params;
  }

  const leaver = await callerNamed(backend, "sample_medlar");
  await dropQuestionedSpots(leaver, positions.slice(0, 2));
  await sendCall(leaver, ownDataApi.deleteMe, {});

  for (const account of Object.values(TEST_ACCOUNTS)) {
    const login = await callerNamed(backend, account.handle);
    await sendCall(bramble, followsApi.follow, { params: { userId: login.id } });
    if (account !== TEST_ACCOUNTS.Premium) continue;
    const params = await dropQuestionedSpots(login, positions.slice(2));
    await sendCall(sloe, likesApi.likeSpot, { params });
    await sendCall(sloe, ratingsApi.rateSpot, { params, body: { id: randomUUID(), stars: 5 } });
    const text = "Found it at once, thank you. (Sample comment)";
    await sendCall(bramble, commentsApi.createComment, { params, body: { text } });
  }
}
