-- The map and Nearby read public spots from this index alone.
CREATE INDEX spots_listed ON spots (cell)
  INCLUDE (lat, lng, x, y, snack_type, season_mask, rating_band, id)
  WHERE is_listed;
--> statement-breakpoint
-- Reading from the index alone needs a recent vacuum, which by default waits for a fifth of the table to change.
ALTER TABLE spots SET (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
--> statement-breakpoint
-- Room on each page lets a fold update a row without touching the index.
ALTER TABLE map_squares SET (fillfactor = 70);
--> statement-breakpoint
ALTER TABLE map_tallies SET (fillfactor = 85);
--> statement-breakpoint
CREATE FUNCTION note_added_spots() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- Set only by loadSpotsInBulk, which counts everything afresh once this has run out.
  room integer := nullif(current_setting('plumward.bulk_room', true), '');
BEGIN
  IF room IS NOT NULL THEN
    room := room - (SELECT count(*) FROM added);
    PERFORM set_config('plumward.bulk_room', room::text, true);
    IF room < 0 THEN RETURN NULL; END IF;
  END IF;
  INSERT INTO map_changes (cell, x, y, snack_type, season_mask, rating_band, sign)
    SELECT cell, x, y, snack_type, season_mask, rating_band, 1 FROM added WHERE is_listed;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION note_changed_spot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.is_listed THEN
    INSERT INTO map_changes (cell, x, y, snack_type, season_mask, rating_band, sign)
      VALUES (OLD.cell, OLD.x, OLD.y, OLD.snack_type, OLD.season_mask, OLD.rating_band, -1);
  END IF;
  IF NEW.is_listed THEN
    INSERT INTO map_changes (cell, x, y, snack_type, season_mask, rating_band, sign)
      VALUES (NEW.cell, NEW.x, NEW.y, NEW.snack_type, NEW.season_mask, NEW.rating_band, 1);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER spots_added AFTER INSERT ON spots
  REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION note_added_spots();
--> statement-breakpoint
CREATE TRIGGER spot_changed AFTER UPDATE ON spots
  FOR EACH ROW
  WHEN ((OLD.is_listed, OLD.cell, OLD.snack_type, OLD.season_mask, OLD.rating_band)
    <> (NEW.is_listed, NEW.cell, NEW.snack_type, NEW.season_mask, NEW.rating_band))
  EXECUTE FUNCTION note_changed_spot();
--> statement-breakpoint
CREATE TRIGGER spot_erased AFTER DELETE ON spots
  FOR EACH ROW WHEN (OLD.is_listed)
  EXECUTE FUNCTION note_changed_spot();
