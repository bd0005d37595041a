/** The browser map's vector tiles, which are drawn 512 points wide. */
export const TILES_PATH = "/tiles";

/** Tiles of this zoom hold every detail, and closer views enlarge them. */
export const MAX_TILE_ZOOM = 14;
