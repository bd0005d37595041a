import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles, PhotoFolder } from "./photoFilesTypes";
import { ownerName } from "./recordKeys";

/** Paths are worked out each time, since an update moves the app's folder on iOS. */
export function photoFilesOf(name: PhotoFolder, accountId: string | null): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, name, ownerName(accountId));
  const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);
  const remove = (entry: File | Directory): void => {
    if (entry.exists) entry.delete();
  };
  return {
    async keep(id, sourceUri) {
      folder().create({ intermediates: true, idempotent: true });
      remove(fileOf(id));
      await new File(sourceUri).copy(fileOf(id));
    },
    read: async (id) => (fileOf(id).exists ? fileOf(id).bytes() : null),
    uriOf: async (id) => fileOf(id).uri,
    remove: async (id) => remove(fileOf(id)),
    removeAll: async () => remove(folder()),
  };
}
