import { expect, test } from "vitest";
import { storedDraftSchema, storedRouteSchema } from "@/lib/routes/storedRoutes";
import { tripProgress } from "@/lib/routes/waypoints";
import stored from "@/test/fixtures/routes-1.0.0.json";

const stateOf = (name) => JSON.parse(stored[`plumward.${name}`]).state;

test("a draft that 1.0.0 stored partway through its trip opens whole", () => {
  const draft = storedDraftSchema.parse(stateOf("routeDraft"));
  expect(draft).toMatchObject({ ...stateOf("routeDraft"), startFromHere: true });
  expect(tripProgress(draft).next).toMatchObject({ stop: { number: 2 }, leg: draft.legs[1] });
});

test("a route that 1.0.0 kept opens whole", () => {
  const [route] = stateOf("savedRoutes").routes;
  expect(storedRouteSchema.parse(route)).toMatchObject({ ...route, startFromHere: false });
});
