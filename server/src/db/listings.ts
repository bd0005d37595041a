import { sql } from "drizzle-orm";

/** Set this with any change to a spot that its inventory did not make. */
export const KEEP_LISTING = {
  listedAs: sql`case when source_id is not null then coalesce(listed_as,
    jsonb_build_object('lat', lat, 'lng', lng, 'plantId', plant_id, 'snackType', snack_type)) end`,
};
