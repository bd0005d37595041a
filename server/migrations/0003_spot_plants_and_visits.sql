CREATE TYPE "public"."picking_access" AS ENUM('public', 'overhanging', 'permitted', 'ask', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."visit_state" AS ENUM('unripe', 'ripe', 'over', 'gone');--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "yield_is_known" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "is_poisonous" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "access" "picking_access" DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "last_state" "visit_state";--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "last_seen_on" date;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "corrected_fields" text[];--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "plant_id" text;--> statement-breakpoint
UPDATE spots SET yield_is_known = false WHERE source_id IS NOT NULL;
--> statement-breakpoint
-- Like spots_listed, for a map of one plant. It is by genus, since a genus takes in its species.
CREATE INDEX spots_listed_by_genus ON spots ((split_part(plant_id, '-', 1) COLLATE "C"), cell)
  INCLUDE (lat, lng, x, y, snack_type, season_mask, rating_band, id, plant_id)
  WHERE is_listed AND plant_id IS NOT NULL;
--> statement-breakpoint
CREATE INDEX spots_listed_ripe ON spots (cell, last_seen_on)
  INCLUDE (snack_type, lat, lng, x, y, season_mask, rating_band, last_state, id, plant_id)
  WHERE is_listed AND last_state = 'ripe';
