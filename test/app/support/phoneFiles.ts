// The picture editor and file system of a phone.

const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

/** By uri. A folder holds null. */
const disk = new Map<string, Uint8Array | null>();
export const resize = jest.fn();

/** Fails wherever the native file system does. */
export class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get exists() {
    return disk.has(this.uri);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  list = () => filesIn(`${this.uri}/`).map((uri) => new Entry(uri));
  create({ idempotent, overwrite }) {
    if (this.exists && !idempotent && !overwrite) throw new Error("It already exists");
    disk.set(this.uri, null);
  }
  write(content) {
    disk.set(this.uri, Uint8Array.from(Buffer.from(content)));
  }
  async copy(to) {
    await new Promise((resolve) => setTimeout(resolve, 5));
    if (!this.exists || to.exists || !disk.has(to.uri.replace(/\/[^/]*$/, "")))
      throw new Error("It can't be copied");
    disk.set(to.uri, disk.get(this.uri));
  }
  delete() {
    if (!this.exists) throw new Error("It does not exist");
    clearFolder(this.uri);
  }
  bytes = async () => disk.get(this.uri);
}

export async function savePicture({ format }) {
  const uri = `file:///cache/${Math.random()}.${format}`;
  disk.set(uri, Uint8Array.from(Buffer.from(ONE_PIXEL_PNG, "base64")));
  return { uri };
}

export const filesIn = (folder: string) =>
  [...disk].filter(([uri, bytes]) => bytes && uri.startsWith(folder)).map(([uri]) => uri);

export function clearFolder(folder: string) {
  for (const uri of disk.keys()) if (uri.startsWith(folder)) disk.delete(uri);
}
