/** The street tiles of kept areas, by name. They are the same for every account. */
export interface TileFiles {
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  removeAllBut(names: ReadonlySet<string>): Promise<void>;
}
