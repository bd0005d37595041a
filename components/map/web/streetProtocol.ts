import { addProtocol } from "maplibre-gl";
import { fetchTile } from "@/lib/areas/streetTiles";
import { tileFiles } from "@/lib/storage/tileFiles";

const PROTOCOL = "streets";

export const STREET_TILES_URL = `${PROTOCOL}://{z}-{x}-{y}`;

// A kept tile comes first even with a connection, as a weak signal is slower than none.
addProtocol(PROTOCOL, async ({ url }, { signal }) => {
  const name = url.slice(`${PROTOCOL}://`.length);
  const kept = await tileFiles.read(name).catch(() => null);
  return { data: (kept ?? (await fetchTile(name, signal))).buffer };
});
