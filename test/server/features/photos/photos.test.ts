import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { photosApi } from "@/core/api/photos";
import { photos } from "@/server/src/db/tables/photos";
import { plainPicture } from "@/test/support/pictures";
import { serverPerTest } from "@/test/support/serverPerTest";
import { addPhoto, deleteSpot, editSpot, readSpot, shareAmong } from "@/test/support/spotActs";
import { stalledUpload } from "@/test/support/stalledUpload";

const jpeg = await plainPicture().jpeg().toBuffer();
const progressiveJpeg = await plainPicture().jpeg({ progressive: true }).toBuffer();

/** A JPEG whose header claims a size that its data does not fill. */
function claiming(width, height, original = jpeg) {
  const forged = Buffer.from(original);
  const frame = forged.indexOf(Buffer.from([0xff, original === jpeg ? 0xc0 : 0xc2]));
  forged.writeUInt16BE(height, frame + 5);
  forged.writeUInt16BE(width, frame + 7);
  return forged;
}

describe("a spot's photos", () => {
  const server = serverPerTest({ environment: { PHOTO_MB_PER_ACCOUNT: "1" } });
  let author, spot;
  beforeEach(async () => {
    author = await server.forager();
    spot = await author.dropSpot();
  });

  const address = (photoId) => ({ params: { id: spot.id, photoId } });
  async function roundTrip(upload) {
    const [photoId] = (await addPhoto(author, spot, upload)).photoIds;
    const stored = await server.guest.call(photosApi.getPhoto, address(photoId));
    await author.call(photosApi.deletePhoto, address(photoId));
    return stored;
  }

  test("a photo is turned upright, shrunk and stripped of its metadata", async () => {
    const fromPhone = await plainPicture(2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Secret Name" }, IFD3: { GPSLatitude: "48/1 18/1 0/1" } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Secret Name</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(fromPhone.includes("Secret Name")).toBe(true);
    const stored = await roundTrip(fromPhone);
    const { width, height, exif, xmp, orientation } = await sharp(stored).metadata();
    expect({ width, height, exif, xmp, orientation }).toEqual({ width: 800, height: 1600 });
    expect(stored.includes("Secret Name")).toBe(false);
  });

  test("PNG, WebP, AVIF and GIF are all stored as JPEG", async () => {
    for (const format of ["png", "webp", "avif", "gif"] as const) {
      const stored = await roundTrip(await plainPicture().toFormat(format).toBuffer());
      expect(await sharp(stored).metadata()).toMatchObject({
        format: "jpeg",
        width: 40,
        height: 30,
      });
    }
  });

  test("what is no whole picture, or is too large, is refused with its cause and the spot is kept", async () => {
    const noPicture = { status: 400, message: expect.stringContaining("not a whole JPEG") };
    const cutShort = (await plainPicture(800, 800).jpeg().toBuffer()).subarray(0, 1500);
    for (const [upload, refusal] of [
      [Buffer.alloc(0), noPicture],
      [Buffer.from("Shopping list"), noPicture],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), noPicture],
      [cutShort, noPicture],
      [Buffer.alloc(10_000_001), { status: 413, message: "A photo can be at most 10 MB." }],
      [claiming(10_000, 5001), { status: 413, message: "A photo can have at most 50 megapixels." }],
      [claiming(20_001, 8), { status: 413, message: expect.stringContaining("20,000 pixels") }],
      [
        claiming(5001, 5000, progressiveJpeg),
        { status: 413, message: expect.stringContaining("25 megapixels") },
      ],
    ]) {
      await expect(addPhoto(author, spot, upload)).rejects.toMatchObject(refusal);
    }
    expect(await readSpot(author, spot)).toMatchObject({ photoIds: [] });
  });

  test("of five photos sent at once, three are kept", async () => {
    const outcomes = await Promise.allSettled(
      [1, 2, 3, 4, 5].map(() => addPhoto(author, spot, jpeg)),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409, 409]);
    const { photoIds } = await readSpot(author, spot);
    expect(photoIds).toHaveLength(3);
    expect(await addPhoto(author, spot, jpeg, photoIds[0])).toMatchObject({ photoIds });
  });

  test("a retry adds nothing, and never revives a removed photo", async () => {
    const photoId = randomUUID();
    await Promise.all([
      addPhoto(author, spot, jpeg, photoId),
      addPhoto(author, spot, jpeg, photoId),
    ]);
    expect(await readSpot(author, spot)).toMatchObject({ photoIds: [photoId] });
    await author.call(photosApi.deletePhoto, address(photoId));
    expect(await addPhoto(author, spot, jpeg, photoId)).toMatchObject({ photoIds: [] });
  });

  test("only the author adds or removes one", async () => {
    const other = await server.forager();
    const [photoId] = (await addPhoto(author, spot, jpeg)).photoIds;
    await expect(addPhoto(other, spot, jpeg)).rejects.toMatchObject({ status: 403 });
    await expect(other.call(photosApi.deletePhoto, address(photoId))).rejects.toMatchObject({
      status: 403,
    });
  });

  test("lists get a small size, also of a photo that release 1.0.0 stored", async () => {
    const upload = await plainPicture(1600, 1200).jpeg().toBuffer();
    const [photoId] = (await addPhoto(author, spot, upload)).photoIds;
    const small = { ...address(photoId), query: { size: "small" } } as const;
    const smallWidth = async () =>
      (await sharp(await author.call(photosApi.getPhoto, small)).metadata()).width;
    expect(await smallWidth()).toBe(400);
    await server.db.update(photos).set({ small: null });
    expect(await smallWidth()).toBe(1600);
    await server.runJobs();
    expect(await smallWidth()).toBe(400);
  });

  test("a kept copy is confirmed with no bytes, for its own size and only while in sight", async () => {
    const upload = await plainPicture(800, 600).jpeg().toBuffer();
    const [photoId] = (await addPhoto(author, spot, upload)).photoIds;
    const url = `${server.url}/api/v1/spots/${spot.id}/photos/${photoId}`;
    const headers = { "If-None-Match": (await fetch(url)).headers.get("etag") };
    const confirmed = await fetch(url, { headers });
    expect([confirmed.status, await confirmed.text()]).toEqual([304, ""]);
    expect((await fetch(`${url}?size=small`, { headers })).status).toBe(200);
    await editSpot(author, spot, { visibility: "private" });
    expect((await fetch(url, { headers })).status).toBe(404);
  });

  test("the right, the room and the stated size are checked before the file has arrived", async () => {
    const answerTo = (sender, target, bytes?) =>
      stalledUpload(server.url, sender.token, target.id, { statedBytes: bytes }).status;
    expect(await answerTo(author, { id: randomUUID() })).toBe(404);
    expect(await answerTo(await server.forager(), spot)).toBe(403);
    expect(await answerTo(author, spot, 10_000_001)).toBe(413);

    const [photoId] = (await addPhoto(author, spot, jpeg)).photoIds;
    await server.db.update(photos).set({ image: sql`repeat('x', 1000000)::bytea` });
    expect(await answerTo(author, spot)).toBe(413);
    await expect(addPhoto(author, spot, jpeg)).rejects.toThrow("Your photos fill the 1 MB");
    await author.call(photosApi.deletePhoto, address(photoId));
    expect((await addPhoto(author, spot, jpeg)).photoIds).toHaveLength(1);
  });

  test("stalled uploads hold up neither their sender's other calls nor anyone's photo", async () => {
    const stalled = Array.from({ length: 10 }, () =>
      stalledUpload(server.url, author.token, spot.id),
    );
    const other = await server.forager();
    expect((await addPhoto(other, await other.dropSpot(), jpeg)).photoIds).toHaveLength(1);
    expect(await readSpot(author, spot)).toMatchObject({ photoIds: [] });
    for (const upload of stalled) upload.abandon();
    expect((await addPhoto(author, spot, jpeg)).photoIds).toHaveLength(1);
  });

  test("it is served only to those who see the spot, and is erased with it", async () => {
    const [member, admin] = [await server.forager(), await server.admin()];
    const [photoId] = (await addPhoto(author, spot, jpeg)).photoIds;
    await editSpot(author, spot, await shareAmong(author, member));
    const fetchAs = (reader, { id } = spot) =>
      reader.request("get", `/spots/${id}/photos/${photoId}`);
    expect((await fetchAs(member)).headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "private, no-cache",
    });
    const refused = [
      await fetchAs(server.guest),
      await fetchAs(admin),
      await fetchAs(admin, await admin.dropSpot()),
    ];
    expect(refused.map(({ status }) => status)).toEqual([404, 404, 404]);
    await deleteSpot(author, spot);
    expect(await server.db.$count(photos)).toBe(0);
  });
});
