import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { plainPicture } from "@/test/support/pictures";
import { serverPerTest } from "@/test/support/serverPerTest";
import {
  addPhoto,
  comment,
  deleteSpot,
  editSpot,
  hideByReports,
  shareAmong,
} from "@/test/support/spotActs";

const photo = await plainPicture().jpeg().toBuffer();

async function everyAnswer(caller, { id, photoId, commentId }) {
  const requests = [
    ["get", `/spots/${id}`],
    ["patch", `/spots/${id}`, { yield: "large" }],
    ["delete", `/spots/${id}`],
    ["put", `/spots/${id}/rating`, { id: randomUUID(), stars: 4 }],
    ["put", `/spots/${id}/like`],
    ["delete", `/spots/${id}/like`],
    ["get", `/spots/${id}/comments`],
    ["post", `/spots/${id}/comments`, { text: "Hello" }],
    ["delete", `/comments/${commentId}`],
    ["get", `/spots/${id}/photos/${photoId}`],
    ["put", `/spots/${id}/photos/${photoId}`, photo],
    ["delete", `/spots/${id}/photos/${photoId}`],
    ["put", `/reports/spot/${id}`, { reason: "Spam" }],
    ["put", `/reports/comment/${commentId}`, { reason: "Spam" }],
  ];
  const answers = await Promise.all(requests.map((request) => caller.request(...request)));
  return answers.map(({ status, body }) => ({ status, body }));
}

describe("a spot out of sight", () => {
  const server = serverPerTest();

  test.each([
    ["private", (author, spot) => editSpot(author, spot, { visibility: "private" })],
    ["group", async (author, spot) => editSpot(author, spot, await shareAmong(author))],
    ["hidden", (_author, spot) => hideByReports(server, spot)],
    ["deleted", deleteSpot],
  ])("a %s spot answers every call exactly as an id that never existed", async (_kind, conceal) => {
    const [author, stranger] = [await server.forager(), await server.forager()];
    const spot = await addPhoto(author, await author.dropSpot(), photo);
    const { id: commentId } = await comment(stranger, spot, "Written in the open");
    await conceal(author, spot);

    const forNothing = await everyAnswer(stranger, {
      id: randomUUID(),
      photoId: randomUUID(),
      commentId: randomUUID(),
    });
    expect(new Set(forNothing.map(({ status }) => status))).toEqual(new Set([404]));
    expect(
      await everyAnswer(stranger, { id: spot.id, photoId: spot.photoIds[0], commentId }),
    ).toEqual(forNothing);
  });
});
