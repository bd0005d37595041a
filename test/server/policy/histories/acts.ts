import { randomUUID } from "node:crypto";
import { offsetBy } from "@/core/geo";
import { LINZ, newSpot } from "@/test/support/factories";
import { plainPicture } from "@/test/support/pictures";

export const PHOTO = await plainPicture(8, 8).jpeg().toBuffer();

const somewhere = (dice) => offsetBy(LINZ, dice.between(-3000, 3000), dice.between(-3000, 3000));

function someAudience({ world, dice, actor, group: drawn }) {
  const joined = world.groups.filter(({ members }) => members.has(actor));
  const group = dice.pick([drawn, ...joined, ...joined]);
  const visibility = dice.pick(["public", "public", "group", "group", "group", "private"]);
  const isShared = visibility === "group";
  return {
    fields: { visibility, groupId: isShared ? group.id : null },
    state: { visibility, group: isShared ? group : null },
    refusal: isShared && !group.members.has(actor) && 404,
  };
}

export const unlessSeen = ({ world, actor, spot }) => !world.canSee(actor, spot) && 404;
export const unlessOwn = (turn) => unlessSeen(turn) || (turn.actor !== turn.spot.author && 403);
const unlessOthers = (turn) => unlessSeen(turn) || (turn.actor === turn.spot.author && 403);
const unlessReviewable = ({ world, actor, spot }) => !world.canReview(actor, spot) && 404;

export const mostlyAuthor = ({ dice, spot, actor }) => (dice.chance(0.8) ? spot.author : actor);
const admin = ({ world }) => world.admin;

/**
 * What can happen, and how `often`. Given an actor and a random spot, group and other forager,
 * `plan` says what is sent, the status of the `refusal` if one is due, and else the `effect`.
 */
export const ACTS = {
  create: {
    often: 2,
    plan(turn) {
      const { fields, state, refusal } = someAudience(turn);
      const body = newSpot({ ...fields, ...somewhere(turn.dice) });
      const reactions = {
        stars: new Map(),
        likers: new Set(),
        comments: [],
        visits: [],
        corrections: [],
        access: "unknown",
        photoIds: [],
        reporters: new Set(),
        openReports: 0,
      };
      return {
        request: ["post", "/spots", body],
        refusal,
        effect: () =>
          turn.world.spots.push({
            ...body,
            ...state,
            ...reactions,
            author: turn.actor,
            status: "active",
          }),
      };
    },
  },
  share: {
    often: 6,
    by: mostlyAuthor,
    plan(turn) {
      const { fields, state, refusal } = someAudience(turn);
      return {
        request: ["patch", `/spots/${turn.spot.id}`, fields],
        refusal: unlessOwn(turn) || refusal,
        effect: () => Object.assign(turn.spot, state),
      };
    },
  },
  move: {
    often: 2,
    by: mostlyAuthor,
    plan(turn) {
      const position = somewhere(turn.dice);
      return {
        request: ["patch", `/spots/${turn.spot.id}`, position],
        refusal: unlessOwn(turn),
        effect: () => Object.assign(turn.spot, position),
      };
    },
  },
  photograph: {
    often: 3,
    by: mostlyAuthor,
    plan(turn) {
      const { id, photoIds } = turn.spot;
      const photoId = randomUUID();
      return {
        request: ["put", `/spots/${id}/photos/${photoId}`, PHOTO],
        refusal: unlessOwn(turn) || (photoIds.length === 3 && 409),
        effect: () => photoIds.push(photoId),
      };
    },
  },
  delete: {
    often: 0.5,
    by: mostlyAuthor,
    plan: (turn) => ({
      request: ["delete", `/spots/${turn.spot.id}`],
      refusal: unlessOwn(turn),
      effect: () => (turn.spot.status = "deleted"),
    }),
  },
  rate: {
    often: 5,
    plan(turn) {
      const stars = turn.dice.roll(1, 5);
      return {
        request: ["put", `/spots/${turn.spot.id}/rating`, { id: randomUUID(), stars }],
        refusal: unlessOthers(turn),
        effect() {
          const { world, actor, spot } = turn;
          if (!spot.stars.has(actor)) world.tell(actor, [spot.author], { kind: "rating", spot });
          spot.stars.set(actor, stars);
        },
      };
    },
  },
  like: {
    often: 2,
    plan(turn) {
      const isLiked = turn.dice.chance(0.7);
      return {
        request: [isLiked ? "put" : "delete", `/spots/${turn.spot.id}/like`],
        refusal: unlessSeen(turn),
        effect() {
          const { world, actor, spot } = turn;
          const stands = () => spot.likers.has(actor);
          spot.likers[isLiked ? "add" : "delete"](actor);
          if (isLiked) world.tellOnce(spot.author, { kind: "like", spot, named: actor, stands });
        },
      };
    },
  },
  comment: {
    often: 8,
    plan({ actor, spot, world }) {
      return {
        request: ["post", `/spots/${spot.id}/comments`, { text: "Ripe now" }],
        refusal: unlessSeen({ actor, spot, world }) || (spot.author.blocks.has(actor) && 403),
        effect({ id }) {
          const comment = {
            id,
            writer: actor,
            wasPublic: spot.visibility === "public",
            group: spot.group,
          };
          const stands = (reader) => world.commentsFor(reader, spot).includes(comment);
          const writers = spot.comments
            .map(({ writer }) => writer)
            .filter((writer) => writer !== spot.author);
          world.tell(actor, [spot.author], { kind: "comment", spot, named: actor, stands });
          world.tell(actor, writers, { kind: "reply", spot, named: actor, stands });
          spot.comments.push(comment);
        },
      };
    },
  },
  deleteComment: {
    often: 1,
    by: mostlyAuthor,
    plan({ world, dice, actor, spot }) {
      const comment = dice.pick(world.commentsFor(actor, spot));
      return {
        request: ["delete", `/comments/${comment?.id ?? randomUUID()}`],
        refusal: comment ? ![comment.writer, spot.author].includes(actor) && 403 : 404,
        effect: () => spot.comments.splice(spot.comments.indexOf(comment), 1),
      };
    },
  },
  report: {
    often: 16,
    plan: ({ actor, spot, world }) => ({
      request: ["put", `/reports/spot/${spot.id}`, { reason: "Felled" }],
      refusal: unlessOthers({ actor, spot, world }),
      effect() {
        if (!spot.reporters.has(actor) && ++spot.openReports === 3) spot.status = "hidden";
        spot.reporters.add(actor);
      },
    }),
  },
  restore: {
    often: 1,
    by: admin,
    plan: (turn) => ({
      request: ["post", `/review/spot/${turn.spot.id}/dismiss`],
      refusal: unlessReviewable(turn),
      effect: () => Object.assign(turn.spot, { status: "active", openReports: 0 }),
    }),
  },
  remove: {
    often: 0.5,
    by: admin,
    plan: (turn) => ({
      request: ["delete", `/review/spot/${turn.spot.id}`],
      refusal: unlessReviewable(turn),
      effect: () => (turn.spot.status = "deleted"),
    }),
  },
  found: {
    often: 0,
    plan: ({ world, actor }) => ({
      request: ["post", "/groups", { name: "Club" }],
      effect: ({ id, inviteCode }) =>
        world.groups.push({ id, inviteCode, owner: actor, members: new Set([actor]) }),
    }),
  },
  join: {
    often: 4,
    plan: ({ actor, group }) => ({
      request: ["post", "/groups/join", { inviteCode: group.inviteCode }],
      effect: () => group.members.add(actor),
    }),
  },
  leave: {
    often: 2,
    by: ({ world, dice, group }) =>
      dice.pick(world.foragers.filter((each) => each !== group.owner)),
    plan: ({ world, actor, group }) => ({
      request: ["delete", `/groups/${group.id}/members/${actor.id}`],
      refusal: !group.members.has(actor) && 404,
      effect: () => world.endMembership(group, actor),
    }),
  },
  dissolve: {
    often: 0.5,
    by: ({ group }) => group.owner,
    plan: ({ world, group }) => ({
      request: ["delete", `/groups/${group.id}`],
      effect() {
        for (const member of group.members) world.endMembership(group, member);
        world.groups.splice(world.groups.indexOf(group), 1);
      },
    }),
  },
  follow: {
    often: 2,
    plan: ({ world, actor, other }) => ({
      request: ["put", `/follows/${other.id}`],
      refusal: (other.blocks.has(actor) || actor.blocks.has(other)) && 403,
      effect() {
        actor.follows.add(other);
        world.tellOnce(other, {
          kind: "follow",
          named: actor,
          stands: () => actor.follows.has(other),
        });
      },
    }),
  },
  block: {
    often: 1,
    plan: ({ actor, other }) => ({
      request: ["put", `/blocks/${other.id}`],
      effect() {
        actor.blocks.add(other);
        actor.follows.delete(other);
        other.follows.delete(actor);
      },
    }),
  },
  collect: {
    often: 3,
    plan: (turn) => ({
      request: ["put", `/collections/${turn.actor.collectionId}/spots/${turn.spot.id}`],
      refusal: unlessSeen(turn),
      effect: () => turn.actor.collected.add(turn.spot),
    }),
  },
  harvest: {
    often: 3,
    plan(turn) {
      const picked = { snackType: "apple", quantity: 1, unit: "kg", date: "2027-09-01" };
      return {
        request: ["post", "/harvests", { ...picked, id: randomUUID(), spotId: turn.spot.id }],
        refusal: unlessSeen(turn),
        effect: () => turn.actor.harvested.push(turn.spot),
      };
    },
  },
  remind: {
    often: 2,
    plan: (turn) => ({
      request: ["post", "/reminders", { spotId: turn.spot.id, snackType: "apple", month: 9 }],
      refusal: unlessSeen(turn),
      effect: () => turn.actor.reminded.add(turn.spot),
    }),
  },
};
