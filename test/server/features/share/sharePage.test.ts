import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { spots, spotSources } from "@/server/src/db/tables/spots";
import { plainPicture } from "@/test/support/pictures";
import { serverPerTest } from "@/test/support/serverPerTest";
import { addPhoto, deleteSpot, hideByReports, shareAmong } from "@/test/support/spotActs";

describe("a spot's share page", () => {
  const server = serverPerTest();
  async function pageOf({ id }) {
    const response = await fetch(`${server.url}/s/${id}`);
    return {
      status: response.status,
      caching: response.headers.get("cache-control"),
      html: await response.text(),
    };
  }
  async function previewOf(spot) {
    const [, url] = (await pageOf(spot)).html.match(/og:image" content="(.*?)"/);
    return sharp(await (await fetch(url)).arrayBuffer()).metadata();
  }

  test("it opens from a link that ends a sentence", async () => {
    const { id } = await (await server.forager()).dropSpot();
    expect((await pageOf({ id: `${id}).` })).status).toBe(200);
  });

  test("an imported tree's sentence is in the reader's language", async () => {
    const description = "Listed in a tree inventory as Malus.";
    const { id } = await (await server.forager()).dropSpot({ description });
    const page = await fetch(`${server.url}/s/${id}`, { headers: { "Accept-Language": "de" } });
    expect(await page.text()).toContain("In einem Baumkataster als Malus geführt.");
  });

  test("it shows the spot, the safety line and its links, with no script", async () => {
    const spot = await (
      await server.forager()
    ).dropSpot({ plantName: "Bramley", seasonMonths: [11, 12, 1] });
    const { status, caching, html } = await pageOf({ id: `${spot.id.toUpperCase()}/?from=chat` });
    expect([status, caching]).toEqual([200, "no-store"]);
    for (const shown of [
      "Bramley",
      "Apple · Linz",
      "Old tree by the path",
      "Medium",
      "Nov–Jan",
      "48.30010, 14.29400",
      "Identify the plant and check your right to pick.",
      "query=48.300100%2C14.294000",
      `href="plumward://spot/${spot.id}"`,
      `href="/spot/${spot.id}"`,
    ]) {
      expect(html).toContain(shown);
    }
    expect(html).not.toContain("<script");
    expect(html.match(/<a class="button filled".*/g)).toEqual([
      expect.stringMatching(/href="https:.*destination=48.300100%2C14.294000">Directions</),
    ]);
  });

  test("users' text stays text, and mushrooms get the stronger warning", async () => {
    const markup = '"><script>alert(1)</script>';
    const spot = await (
      await server.forager()
    ).dropSpot({ snackType: "mushroom", plantName: markup, description: markup });
    const { html } = await pageOf(spot);
    expect(html).not.toContain("<script");
    expect(html).toContain('content="&quot;&gt;&lt;script&gt;');
    expect(html).toContain("Look-alike mushrooms can kill.");
  });

  test("its preview is the glyph as a PNG until there is a photo", async () => {
    const author = await server.forager();
    const spot = await author.dropSpot();
    expect(await previewOf(spot)).toMatchObject({ format: "png", width: 1200, height: 630 });
    await addPhoto(author, spot, await plainPicture().png().toBuffer());
    expect(await previewOf(spot)).toMatchObject({ format: "jpeg", width: 40 });
  });

  test("an imported spot credits its source and calls its season usual", async () => {
    const spot = await (await server.forager()).dropSpot();
    const [source] = await server.db
      .insert(spotSources)
      .values({ credit: "City of Linz, CC BY 4.0" })
      .returning();
    await server.db
      .update(spots)
      .set({ authorId: null, sourceId: source.id, seasonIsUsual: true })
      .where(eq(spots.id, spot.id));
    expect((await pageOf(spot)).html).toMatch(/Usual season.*Source: City of Linz, CC BY 4.0/s);
  });

  test("private, group, hidden, deleted and malformed ids get the page of one that never existed", async () => {
    const author = await server.forager();
    const [hidden, deleted] = [await author.dropSpot(), await author.dropSpot()];
    await hideByReports(server, hidden);
    await deleteSpot(author, deleted);
    const concealed = [
      await author.dropSpot({ visibility: "private" }),
      await author.dropSpot(await shareAmong(author)),
    ];

    const unusedId = randomUUID();
    const missing = await pageOf({ id: unusedId });
    expect(missing).toMatchObject({
      status: 404,
      html: expect.stringContaining(`plumward://spot/${unusedId}`),
    });
    for (const spot of [...concealed, hidden, deleted]) {
      expect(await pageOf(spot)).toEqual({
        ...missing,
        html: missing.html.replaceAll(unusedId, spot.id),
      });
    }
    for (const id of ["", "nonsense", "%E0%A4%A", "%22%3E%3Cscript%3E"]) {
      expect(await pageOf({ id })).toEqual({
        ...missing,
        html: missing.html.replaceAll(`spot/${unusedId}`, ""),
      });
    }
  });
});
