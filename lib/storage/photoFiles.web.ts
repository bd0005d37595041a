import { clear, createStore, del, get, set } from "idb-keyval";
import type { PhotoFiles, PhotoFolder } from "./photoFilesTypes";
import { ownerName } from "./recordKeys";

/** Keeps bytes and not blobs, which Safari cannot store in a private window. */
export function photoFilesOf(name: PhotoFolder, accountId: string | null): PhotoFiles {
  const store = createStore(`plumward.${name}.${ownerName(accountId)}`, "photos");
  const uris = new Map<string, string>();
  const read = async (id: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    (await get(id, store)) ?? null;
  return {
    async keep(id, sourceUri) {
      const source = await fetch(sourceUri);
      await set(id, new Uint8Array(await source.arrayBuffer()), store);
    },
    read,
    async uriOf(id) {
      const uri = uris.get(id) ?? URL.createObjectURL(new Blob([(await read(id)) ?? ""]));
      uris.set(id, uri);
      return uri;
    },
    async remove(id) {
      await del(id, store);
      URL.revokeObjectURL(uris.get(id) ?? "");
      uris.delete(id);
    },
    removeAll: () => clear(store),
  };
}
