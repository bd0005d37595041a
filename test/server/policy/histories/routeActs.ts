import { idsOf } from "@/test/support/communityActs";

export const ROUTE_ACTS = {
  saveRoute: {
    often: 3,
    plan({ world, dice, actor, spot }) {
      const others = world.spots.filter((each) => each !== spot);
      const inSight = world.seenBy(actor, others).filter(() => dice.chance(0.5));
      const stops = [
        ...new Set([spot, ...inSight.slice(-4), dice.pick(inSight.length > 0 ? inSight : others)]),
      ];
      return {
        request: ["post", "/routes", { name: "Stroll", mode: "walk", stopSpotIds: idsOf(stops) }],
        refusal: world.seenBy(actor, stops).length < stops.length && 404,
        effect: ({ id }) => world.routes.push({ id, owner: actor, stops, visibility: "private" }),
      };
    },
  },
  shareRoute: {
    often: 5,
    by: ({ world, dice }) => dice.pick(world.routes).owner,
    plan({ world, dice, actor, group: drawn }) {
      const own = world.routes.filter(({ owner }) => owner === actor);
      const route = dice.pick(dice.chance(0.85) ? own : world.routes);
      const visibility = dice.pick(["private", "link", "link", "group", "group", "group"]);
      const group = visibility === "group" ? drawn : null;
      return {
        request: ["patch", `/routes/${route.id}`, { visibility, groupId: group?.id }],
        refusal: (route.owner !== actor || group?.members.has(actor) === false) && 404,
        effect() {
          if (group && group !== route.group) {
            const news = (route.news = {});
            const stands = (reader) =>
              route.news === news && Boolean(route.group?.members.has(reader));
            world.tell(actor, group.members, { kind: "outing", named: actor, stands });
          }
          Object.assign(route, { visibility, group });
        },
      };
    },
  },
};
