import { randomUUID } from "node:crypto";
import { request } from "node:http";

/** Sends the start of a photo and then falls silent. `status` is that of an answer given even so. */
export function stalledUpload(
  serverUrl: string,
  token: string,
  spotId: string,
  { statedBytes = 10_000_000, start = Buffer.alloc(1000) } = {},
) {
  const upload = request(`${serverUrl}/api/v1/spots/${spotId}/photos/${randomUUID()}`, {
    method: "PUT",
    headers: { Authorization: `Bearer ${token}`, "Content-Length": statedBytes },
  });
  const status = new Promise((settle) =>
    upload.on("response", ({ statusCode }) => settle(statusCode)).on("error", settle),
  );
  upload.write(start);
  return { status, abandon: () => upload.destroy() };
}
