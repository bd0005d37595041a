import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { afterEach, describe, expect, test } from "vitest";
import { serverPerTest } from "@/test/support/serverPerTest";

describe("the operator's pages", () => {
  const server = serverPerTest(async () => ({
    environment: {
      OPERATOR_NAME: "Hedge & Orchard Club",
      CONTACT_EMAIL: "hello@plumward.test",
      DATA_DIR: await mkdtemp(`${tmpdir()}/plumward-pages-`),
    },
  }));
  afterEach(() => rm(server.context.settings.DATA_DIR, { recursive: true }));
  const read = async (name) => (await fetch(`${server.url}/${name}`)).text();

  test("each names the operator and how to reach them", async () => {
    for (const name of ["terms", "privacy", "contact", "delete-account"]) {
      expect(await read(name)).toMatch(
        /run by Hedge &amp; Orchard Club.*mailto:hello@plumward.test/s,
      );
    }
  });

  test("the privacy page says how long backups last", async () => {
    expect(await read("privacy")).toContain("gone from them after 3 days");
  });

  test("the operator's own file replaces the text of one, with no restart", async () => {
    const folder = `${server.context.settings.DATA_DIR}/pages`;
    expect(await read("terms")).toContain("Forage with care");
    await mkdir(folder);
    await writeFile(`${folder}/terms.html`, "<p>Es gelten unsere Regeln für Pflücker.</p>");
    const terms = await read("terms");
    expect(terms).toContain("<p>Es gelten unsere Regeln für Pflücker.</p>");
    expect(terms).not.toContain("Forage with care");
  });
});
