import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { accountApi } from "@/core/api/account";
import { authApi } from "@/core/api/auth";
import { collectionsApi } from "@/core/api/collections";
import { plantsApi } from "@/core/api/plants";
import { routesApi } from "@/core/api/routes";
import { spotsApi } from "@/core/api/spots";
import { zonesApi } from "@/core/api/zones";
import { offsetBy } from "@/core/geo";
import { LANGUAGES } from "@/core/i18n";
import { testEmail } from "@/dev/testLogins";
import { TOWN_CENTRE } from "@/dev/town/town";
import { sendZoneAlerts } from "@/server/src/features/zones/zoneAlerts";
import { inLanguage } from "@/server/src/language";
import { stepText } from "@/server/src/routing/plan/stepText";
import { apiClient } from "@/test/support/apiClient";
import { townServerPerTest } from "../features/routes/townServer";

const server = townServerPerTest();

/** As browsers send them, in the order of LANGUAGES. */
const HEADERS = ["ja", "de-AT,de;q=0.9,en;q=0.8", "en;q=0.5,fr-CA", "ca,es;q=0.9", "pt-PT"];

/** All at once, so that one caller's requests also wait in line for their turns. */
const inEach = (act, token?: string) =>
  Promise.all(HEADERS.map((header, index) => act(apiClient(server.url, token, header), index)));

const mailTo = (email: string) => server.mailbox.mails.find(({ to }) => to === email);

test("refusals, field messages and plant names are in each caller's language", async () => {
  const { token } = await server.forager();
  const answers = await inEach(async ({ call }) => {
    const [refusal, fault, plants] = await Promise.all([
      call(spotsApi.getSpot, { params: { id: randomUUID() } }).catch((error) => error),
      call(collectionsApi.createCollection, { body: { name: " " } }).catch((error) => error),
      call(plantsApi.searchPlants, { query: { q: "Juglans regia" } }),
    ]);
    expect([refusal.code, fault.status]).toEqual(["not_found", 400]);
    return [refusal.message, fault.fields.name, plants.items[0].name];
  }, token);

  expect(answers).toEqual([
    ["That spot is unavailable.", "The name can't be empty.", "Walnut"],
    ["Dieser Fundort ist nicht verfügbar.", "Der Name darf nicht leer sein.", "Walnuss"],
    ["Ce coin est indisponible.", "Le nom ne peut pas être vide.", "Noyer"],
    ["Ese sitio no está disponible.", "El nombre no puede quedar en blanco.", "Nogal"],
    ["Esse ponto está indisponível.", "O nome não pode ficar em branco.", "Nogueira"],
  ]);
});

test("directions are in each caller's language", async () => {
  const { token } = await server.forager();
  const body = { mode: "walk", stops: [TOWN_CENTRE, offsetBy(TOWN_CENTRE, 300, 300)], steps: true };
  const plans = await inEach(({ call }) => call(routesApi.planRoute, { body }), token);
  expect(plans.map(({ legs }) => legs[0].steps.at(-1).text)).toEqual([
    "Arrive at the stop",
    "Ankunft am Stopp",
    "Arrivée à l’étape",
    "Llegada a la parada",
    "Chegada à parada",
  ]);

  const step = { action: "roundabout", turn: "right", exit: 1, street: null, way: "cycleway" };
  expect(LANGUAGES.map((language) => inLanguage(language, () => stepText(step)))).toEqual([
    "At the roundabout, take the 1st exit onto the cycle path",
    "Im Kreisverkehr die erste Ausfahrt auf den Radweg nehmen",
    "Au rond-point, prenez la 1re sortie sur la piste cyclable",
    "En la rotonda, toma la 1.ª salida hacia el carril bici",
    "Na rotatória, pegue a 1ª saída para a ciclovia",
  ]);
});

test("the sign-in mail is in the language that asked for it", async () => {
  const subjects = await inEach(async ({ call }, index) => {
    const email = testEmail(`reader${index}`);
    await call(authApi.requestCode, { body: { email } });
    await call(authApi.verifyCode, { body: { email, code: server.mailbox.latestCode(email) } });
    return mailTo(email).subject.replace(/^\d+ /, "");
  });
  expect(subjects).toEqual([
    "is your Plumward code",
    "ist dein Plumward-Code",
    "est votre code Plumward",
    "es tu código de Plumward",
    "é seu código do Plumward",
  ]);
  expect(mailTo(testEmail("reader4")).text).toContain("Não passe nenhum dos dois a ninguém.");
});

test("mail sent by a job is in its reader's language, not that of whoever caused it", async () => {
  const readers = [];
  for (const language of LANGUAGES) {
    const reader = await server.forager();
    await reader.call(accountApi.updateMe, { body: { language, wantsAlertMail: true } });
    await reader.call(zonesApi.createZone, { body: { ...TOWN_CENTRE, radiusM: 1000 } });
    readers.push(reader.user.email);
  }
  const author = apiClient(server.url, (await server.forager()).token, "fr");
  await author.dropSpot({ ...TOWN_CENTRE, snackType: "fig" });
  await sendZoneAlerts(server.context);
  await server.runJobs();

  expect(readers.map((email) => mailTo(email).text.split("\n")[0])).toEqual([
    "A new fig spot was added.",
    "Ein neuer Fundort wurde eingetragen: Feige.",
    "Un nouveau coin a été ajouté\u00a0: figue.",
    "Se añadió un sitio nuevo: higo.",
    "Um novo ponto foi adicionado: figo.",
  ]);
});

test("a page is in its reader's language, with its plant's cautions", async () => {
  const { id } = await (await server.forager()).dropSpot({ plantId: "taxus" });
  const pageAt = async (path: string, header: string) =>
    (await fetch(server.url + path, { headers: { "Accept-Language": header } })).text();
  const [spot, terms] = await Promise.all([pageAt(`/s/${id}`, "de-CH"), pageAt("/terms", "es")]);

  for (const words of ['<html lang="de">', "Eibe", "Nicht essen.", "zum Herzstillstand"])
    expect(spot).toContain(words);
  expect(terms).toContain('<html lang="es">');
  expect(terms).toContain('Puedes <a href="/delete-account">eliminar tu cuenta</a>');
});
