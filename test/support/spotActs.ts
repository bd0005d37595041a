import { randomUUID } from "node:crypto";
import { accountApi } from "@/core/api/account";
import { commentsApi } from "@/core/api/comments";
import { groupsApi } from "@/core/api/groups";
import { photosApi } from "@/core/api/photos";
import { ratingsApi } from "@/core/api/ratings";
import { reportsApi, REPORTS_THAT_HIDE } from "@/core/api/reports";
import { spotsApi } from "@/core/api/spots";

// What foragers do to a spot, each as one line for tests to read well.

export const at = ({ id }) => ({ params: { id } });

export const me = (forager) => forager.call(accountApi.getMe);
export const readSpot = (reader, spot) => reader.call(spotsApi.getSpot, at(spot));
export const editSpot = (author, spot, body) =>
  author.call(spotsApi.updateSpot, { ...at(spot), body });
export const deleteSpot = (author, spot) => author.call(spotsApi.deleteSpot, at(spot));

export const rate = (forager, spot, stars, id = randomUUID()) =>
  forager.call(ratingsApi.rateSpot, { ...at(spot), body: { id, stars } });

export const comment = (forager, spot, text, id?) =>
  forager.call(commentsApi.createComment, { ...at(spot), body: { id, text } });

export const addPhoto = (author, spot, body, photoId = randomUUID()) =>
  author.call(photosApi.uploadPhoto, { params: { id: spot.id, photoId }, body });

export const report = (forager, kind, { id }, reason = "Spam") =>
  forager.call(reportsApi.createReport, { params: { kind, id }, body: { reason } });

/** Returns the new foragers whose reports hid it. */
export async function hideByReports(server, spot) {
  const reporters = await Promise.all(
    Array.from({ length: REPORTS_THAT_HIDE }, () => server.forager()),
  );
  await Promise.all(reporters.map((reporter) => report(reporter, "spot", spot)));
  return reporters;
}

/** Returns the fields that put a spot in the new group. */
export async function shareAmong(owner, ...members) {
  const { id, inviteCode } = await owner.call(groupsApi.createGroup, { body: { name: "Family" } });
  for (const member of members) await member.call(groupsApi.joinGroup, { body: { inviteCode } });
  return { visibility: "group", groupId: id } as const;
}
