import { Directory, File, Paths } from "expo-file-system";
import type { TileFiles } from "./tileFilesTypes";

const folder = (): Directory => new Directory(Paths.document, "tiles");

// Files, since AsyncStorage holds only text, and on Android little of it.
export const tileFiles: TileFiles = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  async write(name, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(bytes);
  },
  async removeAllBut(names) {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!names.has(file.name)) file.delete();
  },
};
