import { MAX_COMMENT_LENGTH } from "@/core/api/comments";
import { MAX_NOTE_LENGTH } from "@/core/api/harvests";
import { remindersApi } from "@/core/api/reminders";
import { DESCRIPTION_LENGTH, MAX_PLANT_NAME_LENGTH } from "@/core/api/spots";
import { zonesApi } from "@/core/api/zones";
import { offsetBy } from "@/core/geo";
import { MONTHS } from "@/core/seasons";
import { utcMonthOf } from "@/core/time";
import { TOWN_CENTRE } from "@/dev/town/town";
import { block, createGroup, earn, follow, join, wear } from "../support/communityActs";
import { logHarvest } from "../support/harvestActs";
import { createCollection, dropRow, saveRoute, shareRoute } from "../support/routeActs";
import { comment, rate, report } from "../support/spotActs";
import type { TestServer } from "../support/testServer";
import { addVisitPhoto, propose, visit } from "../support/visitActs";

const longest = (length: number) =>
  "Wollenweberwiesenwegwanderung mit Wildpflaumen ".repeat(20).slice(0, length - 1) + "W";
const widestHandle = (ending: string) => ending.padStart(20, "W");

/** An account with something on every screen, in the longest texts allowed, and each screen's path. */
export async function fillEveryScreen(server: TestServer) {
  const forager = await server.forager(widestHandle("1"));
  const friend = await server.forager(widestHandle("2"));
  const name = longest(40);
  await forager.call(zonesApi.createZone, { body: { name, ...TOWN_CENTRE, radiusM: 1500 } });
  const group = await createGroup(forager, name);
  await join(friend, group);

  const texts = {
    plantName: longest(MAX_PLANT_NAME_LENGTH),
    description: longest(DESCRIPTION_LENGTH.max),
    seasonMonths: MONTHS,
  };
  const spots = await dropRow(friend, offsetBy(TOWN_CENTRE, 60, 0), [-40, 180, -200, 90], texts);
  const own = await forager.dropSpot({
    ...offsetBy(TOWN_CENTRE, -70, 0),
    ...texts,
    snackType: "mushroom",
    visibility: "group",
    groupId: group.id,
  });
  for (const wearer of [forager, friend]) {
    await earn(wearer, 80);
    await wear(wearer, "willow-wreath", "first-sprout", "windfall-finder");
  }
  await Promise.all([follow(forager, friend), follow(friend, forager)]);
  await block(forager, await server.forager(widestHandle("3")));
  await rate(forager, spots[0], 4);
  await comment(friend, spots[0], longest(MAX_COMMENT_LENGTH));
  await report(forager, "spot", spots[1], longest(300));
  await addVisitPhoto(forager, await visit(forager, spots[0], "ripe"));
  await visit(friend, own, "gone");
  await propose(friend, own, {
    ...TOWN_CENTRE,
    plantId: "juglans-regia",
    access: "ask",
    reason: longest(300),
  });
  const startsAt = "2047-09-25T08:30:00Z";
  const route = await shareRoute(forager, await saveRoute(forager, spots, { name }), { startsAt });
  const outing = await shareRoute(friend, await saveRoute(friend, spots, { name }), {
    visibility: "group",
    groupId: group.id,
    startsAt,
  });
  await forager.call(remindersApi.createReminder, {
    body: { spotId: spots[0].id, snackType: "apple", month: 9 },
  });
  const harvest = await logHarvest(forager, {
    quantity: 99_999.999,
    unit: "pieces",
    date: `${utcMonthOf(new Date())}-01`,
    spotId: spots[0].id,
    note: longest(MAX_NOTE_LENGTH),
  });
  const collection = await createCollection(forager, { name }, spots);
  await createCollection(friend, { name, isPublic: true }, spots);
  const { inviteCode } = await createGroup(friend, name);
  await server.runJobs();
  const [push] = (await forager.call(zonesApi.listPushes)).items;

  const paths = {
    Map: "/",
    "Add Spot": `/spot/new?lat=${TOWN_CENTRE.lat}&lng=${TOWN_CENTRE.lng}`,
    "Edit Spot": `/spot/edit/${own.id}`,
    "Spot Detail": `/spot/${spots[0].id}`,
    "Correct spot": `/spot/correct/${spots[0].id}`,
    "Own spot": `/spot/${own.id}`,
    "Saved routes": "/saved-routes",
    "Route Planner": "/routes",
    Outing: `/route/${outing.id}`,
    Guide: "/guide",
    "Harvest Log": "/harvests",
    "Edit harvest": `/harvest/${harvest.id}`,
    Collections: "/collections",
    Collection: `/collection/${collection.id}`,
    Profile: "/profile",
    Forager: `/forager/${friend.id}`,
    Followers: `/forager/${friend.id}/followers`,
    "Forager search": "/foragers",
    Blocked: "/blocked",
    Feed: "/community",
    Leaderboards: "/community?section=Leaderboards",
    Groups: "/community?section=Groups",
    Group: `/group/${group.id}`,
    Invite: `/invite/${inviteCode}`,
    Shop: "/shop",
    "Watch Zones": "/watch-zones",
    "Add zone": "/zone/new",
    Alert: `/alert/${push.id}`,
    Imports: "/imports",
    Reminders: "/reminders",
    Inbox: "/inbox",
    "Kept areas": "/kept-areas",
    Outbox: "/outbox",
    Upgrade: "/upgrade",
    Settings: "/settings",
    Credits: "/credits",
    "Delete account": "/account/delete",
    "Share page": `/s/${spots[0].id}`,
    "Route page": `/r/${route.id}`,
    "Invite page": `/join/${inviteCode}`,
  };
  return { forager, paths };
}
