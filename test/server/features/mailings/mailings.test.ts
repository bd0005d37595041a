import { expect, test } from "vitest";
import { accountApi } from "@/core/api/account";
import { remindersApi } from "@/core/api/reminders";
import { zonesApi } from "@/core/api/zones";
import { HOUR_MS } from "@/core/time";
import { sendDueMail } from "@/server/src/features/mailings/mailSending";
import { sendZoneAlerts } from "@/server/src/features/zones/zoneAlerts";
import { foragers } from "@/test/support/communityActs";
import { LINZ } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";
import { editSpot, me, report } from "@/test/support/spotActs";
import { propose, spotWithNoAuthor, visit } from "@/test/support/visitActs";

const server = serverPerTest();

const choose = (forager, body) => forager.call(accountApi.updateMe, { body });
const watch = (forager) =>
  forager.call(zonesApi.createZone, { body: { name: "Home\nBcc: x", ...LINZ, radiusM: 1000 } });

/** The mail that has gone out since the last call. */
async function newMail() {
  await sendZoneAlerts(server.context);
  await server.runJobs();
  return server.mailbox.mails.splice(0);
}

test("a zone alert is mailed to those who chose it, and one click stops it", async () => {
  const [reader, bystander, author] = await foragers(server, 3);
  await Promise.all([
    watch(reader),
    watch(bystander),
    choose(reader, { wantsAlertMail: true, wantsReminderMail: true }),
  ]);
  const spot = await author.dropSpot({ ...LINZ, snackType: "fig" });
  const [mail, ...others] = await newMail();
  expect([mail.to, mail.headers.bcc, others, await newMail()]).toEqual([
    reader.user.email,
    undefined,
    [],
    [],
  ]);
  expect(mail.text).toContain(`A new fig spot was added.\n${server.url}/spot/${spot.id}`);
  expect(mail.headers["list-unsubscribe-post"]).toBe("List-Unsubscribe=One-Click");

  const link = mail.headers["list-unsubscribe"].slice(1, -1);
  expect(mail.text).toContain(link);
  expect(await (await fetch(link)).text()).toContain("Stop these mails?");
  expect((await fetch(link.slice(0, -1), { method: "POST" })).status).toBe(404);
  expect((await me(reader)).wantsAlertMail).toBe(true);
  const body = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
  expect((await fetch(link, { method: "POST", body, redirect: "error" })).status).toBe(200);
  expect(await me(reader)).toMatchObject({ wantsAlertMail: false, wantsReminderMail: true });
  server.clock.advance(2 * HOUR_MS);
  await author.dropSpot(LINZ);
  expect(await newMail()).toEqual([]);
});

test("mail that could not be sent goes later and once, unless its spot has left the reader's sight", async () => {
  const [reader, author] = await foragers(server, 2);
  await Promise.all([watch(reader), choose(reader, { wantsAlertMail: true })]);
  const deadServer = { send: () => Promise.reject(new Error("No answer")) };
  const dropped = [];
  for (const snackType of ["fig", "plum"]) {
    dropped.push(await author.dropSpot({ ...LINZ, snackType }));
    await sendZoneAlerts(server.context);
    await expect(sendDueMail(server.context, deadServer)).rejects.toThrow("No answer");
    server.clock.advance(2 * HOUR_MS);
  }
  server.clock.advance(HOUR_MS);
  await editSpot(author, dropped[0], { visibility: "private" });
  await Promise.all([1, 2, 3].map(() => sendDueMail(server.context, server.context.mailer)));
  expect(await newMail()).toMatchObject([{ text: expect.stringContaining("plum spot") }]);
});

test("season reminders are mailed once, at 09:00 on the 1st where the user lives", async () => {
  server.clock.set("2027-08-20T12:00:00Z");
  const [kiwi, viennese, latecomer] = await foragers(server, 3);
  const remind = (forager, snackType, month = 9) =>
    forager.call(remindersApi.createReminder, { body: { snackType, month } });
  await choose(kiwi, { wantsReminderMail: true, timeZone: "Pacific/Auckland" });
  for (const forager of [viennese, latecomer])
    await choose(forager, { wantsReminderMail: true, timeZone: "europe/vienna" });
  await expect(choose(kiwi, { timeZone: "Middle/Earth" })).rejects.toMatchObject({ status: 400 });
  await Promise.all([
    remind(kiwi, "fig"),
    remind(viennese, "apple"),
    remind(viennese, "plum"),
    remind(viennese, "nut", 10),
  ]);

  const mailAt = (time) => (server.clock.set(time), newMail());
  expect(await mailAt("2027-08-31T20:55:00Z")).toEqual([]);
  expect(await mailAt("2027-08-31T21:00:00Z")).toMatchObject([{ to: kiwi.user.email }]);
  expect(await mailAt("2027-09-01T06:55:00Z")).toEqual([]);
  expect(await mailAt("2027-09-01T07:05:00Z")).toMatchObject([
    {
      to: viennese.user.email,
      subject: "Plumward: Ripe in September",
      text: expect.stringContaining("Apple, Plum."),
    },
  ]);
  await remind(latecomer, "fig");
  for (const day of [2, 3, 4, 5, 6]) expect(await mailAt(`2027-09-0${day}T06:00:00Z`)).toEqual([]);
});

test("admins get at most one mail a day, and only while something waits", async () => {
  server.clock.set("2027-09-10T23:00:00Z");
  const [admin, forager] = [await server.admin(), await server.forager()];
  const spot = await spotWithNoAuthor(server);
  expect(await newMail()).toEqual([]);
  await report(forager, "spot", spot);
  expect(await newMail()).toMatchObject([
    { to: admin.user.email, subject: "Plumward: 1 case waits for review" },
  ]);
  await Promise.all([visit(forager, spot, "gone"), propose(forager, spot, { access: "ask" })]);
  server.clock.advance(23 * HOUR_MS);
  expect(await newMail()).toEqual([]);
  server.clock.advance(HOUR_MS);
  expect(await newMail()).toMatchObject([
    { text: expect.stringContaining("Reports: 1. Corrections: 1. Spots seen as gone: 1.") },
  ]);
});
