import { eq, sql, type SQL } from "drizzle-orm";
import type { Request, Response } from "express";
import { notFound } from "@/core/api/errors";
import type { PhotoSize } from "@/core/api/photos";
import type { Db } from "../../db/database";
import { photos } from "../../db/tables/photos";
import { spots } from "../../db/tables/spots";

interface PhotoCall {
  query: { size: PhotoSize };
  request: Request;
  response: Response;
}

/**
 * The photo that `where` picks from `photos` joined to `spots`, which must include the caller's
 * sight. A client may keep it but has to ask before each use, and a 304 reads none of its bytes.
 */
export async function servePhoto(
  db: Db,
  where: SQL | undefined,
  { query, request, response }: PhotoCall,
): Promise<Uint8Array> {
  const file =
    query.size === "small" ? sql`coalesce(${photos.small}, ${photos.image})` : photos.image;
  // A photo never changes, and the length tells its sizes apart.
  const tag = sql<string>`format('"%s-%s"', ${photos.id}, octet_length(${file}))`;
  const keptTags = request.headers["if-none-match"] ?? "";
  const [photo] = await db
    .select({
      tag,
      bytes: sql<Uint8Array | null>`case when strpos(${keptTags}, ${tag}) = 0 then ${file} end`,
    })
    .from(photos)
    .innerJoin(spots, eq(spots.id, photos.spotId))
    .where(where);
  if (!photo) throw notFound("photo");
  response.set({ ETag: photo.tag, "Cache-Control": "private, no-cache" });
  if (!photo.bytes) response.status(304);
  return photo.bytes ?? new Uint8Array();
}
