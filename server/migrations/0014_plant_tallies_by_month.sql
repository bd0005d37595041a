ALTER TABLE "map_plant_tallies" DROP CONSTRAINT "map_plant_tallies_square_id_genus_plant_id_pk";--> statement-breakpoint
ALTER TABLE "map_plant_tallies" ADD COLUMN "month" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "map_plant_tallies" ALTER COLUMN "month" DROP DEFAULT;--> statement-breakpoint
-- The spots less the changes that a later fold will bring. 2^35 keys are half a square of level 8.
INSERT INTO map_plant_tallies (square_id, month, genus, plant_id, count, sum_x, sum_y)
  SELECT square.id, month, split_part(plant_id, '-', 1), plant_id, sum(count), sum(sum_x), sum(sum_y)
  FROM (
    SELECT cell >> 36 << 36 AS first_cell, month, plant_id,
      sum(sign)::int AS count, sum(sign * x)::float8 AS sum_x, sum(sign * y)::float8 AS sum_y
    FROM (
      SELECT cell, x, y, season_mask, plant_id, 1 AS sign FROM spots WHERE is_listed
      UNION ALL
      SELECT cell, x, y, season_mask, plant_id, -sign FROM map_changes
    ) folded JOIN generate_series(1, 12) month ON season_mask & (1 << (month - 1)) <> 0
    WHERE plant_id IS NOT NULL GROUP BY 1, 2, 3
  ) smallest, generate_series(35, 47, 2) half_bits, (SELECT id FROM map_squares) square
  WHERE square.id = first_cell & (-2::int8 << half_bits) | (1::int8 << half_bits)
  GROUP BY square.id, month, plant_id ORDER BY 1, 2, 3, 4;
--> statement-breakpoint
ALTER TABLE "map_plant_tallies" ADD CONSTRAINT "map_plant_tallies_square_id_month_genus_plant_id_pk" PRIMARY KEY("square_id","month","genus","plant_id");--> statement-breakpoint
DROP INDEX spots_listed_ripe;--> statement-breakpoint
CREATE INDEX spots_listed_ripe ON spots (last_seen_on, cell)
  INCLUDE (lat, lng, x, y, snack_type, season_mask, rating_band, last_state, id, plant_id)
  WHERE is_listed AND last_state = 'ripe';
