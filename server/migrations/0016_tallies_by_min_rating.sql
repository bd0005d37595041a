ALTER TABLE map_tallies RENAME TO band_tallies;--> statement-breakpoint
CREATE TABLE "map_tallies" (
	"square_id" bigint NOT NULL,
	"snack_type" "snack_type" NOT NULL,
	"month" smallint NOT NULL,
	"min_rating" smallint NOT NULL,
	"count" integer NOT NULL,
	"sum_x" double precision NOT NULL,
	"sum_y" double precision NOT NULL
) WITH (fillfactor = 85);
--> statement-breakpoint
-- A square at a time, which spares one vast sort.
INSERT INTO map_tallies (square_id, month, min_rating, snack_type, count, sum_x, sum_y)
  SELECT square.id, tally.* FROM map_squares square, LATERAL (
    SELECT month, min_rating, snack_type, sum(count), sum(sum_x), sum(sum_y)
    FROM band_tallies JOIN generate_series(0, 5) min_rating ON min_rating <= rating_band
    WHERE square_id = square.id GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
  ) tally;
--> statement-breakpoint
DROP TABLE band_tallies;--> statement-breakpoint
ALTER TABLE "map_tallies" ADD CONSTRAINT "map_tallies_square_id_month_min_rating_snack_type_pk" PRIMARY KEY("square_id","month","min_rating","snack_type");--> statement-breakpoint
CREATE INDEX spots_listed_by_type ON spots (snack_type, cell)
  INCLUDE (lat, lng, x, y, season_mask, rating_band, id)
  WHERE is_listed;
