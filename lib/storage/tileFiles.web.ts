import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { TileFiles } from "./tileFilesTypes";

const store = createStore("plumward.tiles", "tiles");

export const tileFiles: TileFiles = {
  read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  write: (name, bytes) => set(name, bytes, store),
  async removeAllBut(names) {
    const others = (await keys<string>(store)).filter((name) => !names.has(name));
    await delMany(others, store);
  },
};
