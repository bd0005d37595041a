CREATE TABLE "map_plant_tallies" (
	"square_id" bigint NOT NULL,
	"count" integer NOT NULL,
	"sum_x" double precision NOT NULL,
	"sum_y" double precision NOT NULL,
	"genus" text NOT NULL,
	"plant_id" text NOT NULL,
	CONSTRAINT "map_plant_tallies_square_id_genus_plant_id_pk" PRIMARY KEY("square_id","genus","plant_id")
);
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_have_one_target";--> statement-breakpoint
ALTER TABLE "map_changes" ADD COLUMN "plant_id" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "visit_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_of_visit" ON "reports" USING btree ("visit_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_have_one_target" CHECK (num_nonnulls(spot_id, comment_id, visit_id, reported_user_id) = 1);--> statement-breakpoint
ALTER TABLE map_plant_tallies SET (fillfactor = 85);
--> statement-breakpoint
CREATE OR REPLACE FUNCTION note_added_spots() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- Set only by loadSpotsInBulk, which counts everything afresh once this has run out.
  room integer := nullif(current_setting('plumward.bulk_room', true), '');
BEGIN
  IF room IS NOT NULL THEN
    room := room - (SELECT count(*) FROM added);
    PERFORM set_config('plumward.bulk_room', room::text, true);
    IF room < 0 THEN RETURN NULL; END IF;
  END IF;
  INSERT INTO map_changes (cell, x, y, snack_type, season_mask, rating_band, plant_id, sign)
    SELECT cell, x, y, snack_type, season_mask, rating_band, plant_id, 1 FROM added WHERE is_listed;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION note_changed_spot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.is_listed THEN
    INSERT INTO map_changes (cell, x, y, snack_type, season_mask, rating_band, plant_id, sign)
      VALUES (OLD.cell, OLD.x, OLD.y, OLD.snack_type, OLD.season_mask, OLD.rating_band, OLD.plant_id, -1);
  END IF;
  IF NEW.is_listed THEN
    INSERT INTO map_changes (cell, x, y, snack_type, season_mask, rating_band, plant_id, sign)
      VALUES (NEW.cell, NEW.x, NEW.y, NEW.snack_type, NEW.season_mask, NEW.rating_band, NEW.plant_id, 1);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
DROP TRIGGER spot_changed ON spots;
--> statement-breakpoint
CREATE TRIGGER spot_changed AFTER UPDATE ON spots
  FOR EACH ROW
  WHEN ((OLD.is_listed, OLD.cell, OLD.snack_type, OLD.season_mask, OLD.rating_band, OLD.plant_id)
    IS DISTINCT FROM (NEW.is_listed, NEW.cell, NEW.snack_type, NEW.season_mask, NEW.rating_band, NEW.plant_id))
  EXECUTE FUNCTION note_changed_spot();
--> statement-breakpoint
-- The changes that wait name no plant, so folding them later adds nothing to these. 2^35 keys are half a square of level 8.
INSERT INTO map_plant_tallies (square_id, genus, plant_id, count, sum_x, sum_y)
  SELECT square.id, split_part(plant_id, '-', 1), plant_id, sum(count), sum(sum_x), sum(sum_y)
  FROM (
    SELECT cell >> 36 << 36 AS first_cell, plant_id, count(*), sum(x) AS sum_x, sum(y) AS sum_y
    FROM spots WHERE is_listed AND plant_id IS NOT NULL GROUP BY 1, 2
  ) smallest, generate_series(35, 47, 2) half_bits, (SELECT id FROM map_squares) square
  WHERE square.id = first_cell & (-2::int8 << half_bits) | (1::int8 << half_bits)
  GROUP BY square.id, plant_id ORDER BY 1, 2, 3;
