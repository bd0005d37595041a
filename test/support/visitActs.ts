import { randomUUID } from "node:crypto";
import { correctionsApi } from "@/core/api/corrections";
import { inboxApi } from "@/core/api/inbox";
import { ownDataApi } from "@/core/api/ownData";
import { visitsApi } from "@/core/api/visits";
import { plainPicture } from "./pictures";
import { at } from "./spotActs";

/** The server takes a time in the future for now. */
const NOW = "2999-01-01T00:00:00Z";

/** Returns the visit's `params`, and the `spot` as the server then showed it. */
export async function visit(forager, { id }, state, seenAt = NOW, visitId = randomUUID()) {
  const params = { id, visitId };
  const spot = await forager.call(visitsApi.createVisit, { params, body: { state, seenAt } });
  return { id: visitId, params, spot };
}

/** Returns the photo's `params`. */
export async function addVisitPhoto(forager, { params }, photoId = randomUUID()) {
  const body = await plainPicture().jpeg().toBuffer();
  await forager.call(visitsApi.uploadVisitPhoto, { params: { ...params, photoId }, body });
  return { params: { id: params.id, photoId } };
}

export const visitsOf = async (reader, spot) =>
  (await reader.call(visitsApi.listVisits, at(spot))).items;

export const propose = (forager, spot, changes) =>
  forager.call(correctionsApi.createCorrection, {
    ...at(spot),
    body: { reason: "I was there today", ...changes },
  });

export const inboxOf = async (forager) => (await forager.call(inboxApi.listInbox)).items;

export async function spotWithNoAuthor(server, fields = {}) {
  const leaver = await server.forager();
  const spot = await leaver.dropSpot(fields);
  await leaver.call(ownDataApi.deleteMe);
  return spot;
}
