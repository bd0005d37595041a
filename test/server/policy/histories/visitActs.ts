import { randomUUID } from "node:crypto";
import { PICKING_ACCESSES } from "@/core/pickingAccess";
import { DAY_MS, shiftedBy } from "@/core/time";
import { mostlyAuthor, PHOTO, unlessOwn, unlessSeen } from "./acts";
import { STARTED_AT } from "./World";

const audienceOf = ({ visibility, group }) => ({ wasPublic: visibility === "public", group });
const lastVisitor = ({ spot, actor }) => spot.visits.at(-1)?.maker ?? actor;
const ownVisit = ({ spot, actor }) => spot.visits.findLast(({ maker }) => maker === actor);

/** Visits, corrections and the inbox, in the form of `ACTS`. */
export const VISIT_ACTS = {
  visit: {
    often: 10,
    plan({ world, dice, actor, spot }) {
      const seenAt = shiftedBy(STARTED_AT, -dice.between(0, 16) * DAY_MS).toISOString();
      const state = dice.pick(["unripe", "ripe", "ripe", "over", "gone", "gone"]);
      const visit = { id: randomUUID(), state, seenAt, maker: actor, ...audienceOf(spot) };
      return {
        request: ["put", `/spots/${spot.id}/visits/${visit.id}`, { state, seenAt }],
        refusal: unlessSeen({ world, actor, spot }),
        effect() {
          spot.visits.push(visit);
          world.tell(actor, [spot.author], {
            kind: "visit",
            spot,
            stands: () => spot.visits.includes(visit),
          });
        },
      };
    },
  },
  photographVisit: {
    often: 6,
    by: lastVisitor,
    plan(turn) {
      const [{ spot }, visit, photoId] = [turn, ownVisit(turn), randomUUID()];
      return {
        request: [
          "put",
          `/spots/${spot.id}/visits/${visit?.id ?? photoId}/photo/${photoId}`,
          PHOTO,
        ],
        refusal: unlessSeen(turn) || (visit ? visit.photoId && 409 : 404),
        effect: () => Object.assign(visit, { photoId }, visit.wasPublic && audienceOf(spot)),
      };
    },
  },
  takeBack: {
    often: 1,
    by: lastVisitor,
    plan(turn) {
      const [{ spot }, visit] = [turn, ownVisit(turn)];
      return {
        request: ["delete", `/spots/${spot.id}/visits/${visit?.id ?? randomUUID()}`],
        refusal: unlessSeen(turn),
        effect: () => (spot.visits = spot.visits.filter((each) => each !== visit)),
      };
    },
  },
  answerGone: {
    often: 2,
    by: mostlyAuthor,
    plan(turn) {
      const [{ world, spot }, isGone] = [turn, turn.dice.chance(0.3)];
      return {
        request: ["post", `/spots/${spot.id}/gone`, { isGone }],
        refusal: unlessOwn(turn) || (isGone && world.lastVisitOf(spot)?.state !== "gone" && 409),
        effect() {
          if (isGone) spot.status = "deleted";
          for (const visit of spot.visits) visit.isDenied = visit.state === "gone";
        },
      };
    },
  },
  propose: {
    often: 5,
    plan({ world, dice, actor, spot }) {
      const access = dice.pick(PICKING_ACCESSES);
      return {
        request: ["post", `/spots/${spot.id}/corrections`, { access, reason: "Says the sign" }],
        refusal: unlessSeen({ world, actor, spot }) || (access === spot.access && 400),
        effect({ id }) {
          spot.corrections.push({ id, access, proposer: actor });
          world.tell(actor, [spot.author], { kind: "correction", spot, named: actor });
        },
      };
    },
  },
  decide: {
    often: 4,
    by: mostlyAuthor,
    plan({ world, dice, actor, spot }) {
      const correction = dice.pick(spot.corrections);
      const [verb, kind] = dice.pick([
        ["accept", "correction_accepted"],
        ["decline", "correction_declined"],
      ]);
      return {
        request: ["post", `/corrections/${correction?.id ?? randomUUID()}/${verb}`],
        refusal: world.correctionsFor(actor, spot).includes(correction)
          ? actor !== spot.author && 403
          : 404,
        effect() {
          if (verb === "accept") spot.access = correction.access;
          spot.corrections = spot.corrections.filter((each) => each !== correction);
          world.tell(actor, [correction.proposer], { kind, spot });
        },
      };
    },
  },
  readInbox: {
    often: 1,
    plan: ({ actor }) => ({
      request: ["post", "/inbox/read", {}],
      effect: () => actor.news.forEach((item) => (item.isRead = true)),
    }),
  },
};
