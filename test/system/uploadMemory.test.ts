import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { megabytesOf } from "@/dev/processResources";
import { outcomesOf } from "../support/communityActs";
import { plainPicture } from "../support/pictures";
import { realServers } from "../support/realServer";
import { addPhoto } from "../support/spotActs";
import { stalledUpload } from "../support/stalledUpload";

const rig = realServers();

const seeThrough = (width, height) => plainPicture(width, height).ensureAlpha(0.5);

// Tiny files, each as large as its kind may be once decoded, and one that is larger.
const FLOODS = [
  [4, "ok", await seeThrough(4160, 3120).avif({ effort: 0 }).toBuffer()],
  [4, "too_large", await plainPicture(4200, 3120).avif({ effort: 0 }).toBuffer()],
  [
    2,
    "ok",
    await plainPicture(5000, 5000)
      .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
      .toBuffer(),
  ],
  [20, "ok", await seeThrough(8160, 6120).png().toBuffer()],
  [3, "ok", await plainPicture(8160, 6120).withMetadata({ orientation: 6 }).jpeg().toBuffer()],
] as const;

test.each(["embedded", "PostgreSQL"] as const)(
  "floods of huge pictures and stalled uploads leave the server under 1 GB (%s)",
  async (engine) => {
    const { url, child } = await rig.serve(await rig.installation(engine));
    const [sender, staller] = [await rig.signIn(url, "sender"), await rig.signIn(url, "staller")];
    const megabytes = [];
    const sampling = setInterval(() => megabytes.push(megabytesOf(child.pid)), 10);
    const start = Buffer.alloc(9_900_000);
    const stallAt = (spotId) =>
      Array.from({ length: 200 }, () => stalledUpload(url, staller.token, spotId, { start }));
    const [refused, admitted] = [stallAt(randomUUID()), stallAt((await staller.dropSpot()).id)];
    expect(new Set(await Promise.all(refused.map(({ status }) => status)))).toEqual(new Set([404]));

    for (const [count, outcome, picture] of FLOODS) {
      const spots = await Promise.all(Array.from({ length: count }, () => sender.dropSpot()));
      const outcomes = await outcomesOf(spots.map((spot) => addPhoto(sender, spot, picture)));
      expect(outcomes).toEqual(Array(count).fill(outcome));
    }
    for (const upload of [...refused, ...admitted]) upload.abandon();
    clearInterval(sampling);
    expect(Math.min(...megabytes)).toBeGreaterThan(50);
    expect(Math.max(...megabytes)).toBeLessThan(1000);
  },
);
