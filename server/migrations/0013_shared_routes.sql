CREATE TYPE "public"."route_visibility" AS ENUM('private', 'link', 'group');--> statement-breakpoint
ALTER TABLE "inbox_items" ADD COLUMN "route_id" uuid;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "visibility" "route_visibility" DEFAULT 'private' NOT NULL;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "time_zone" text DEFAULT 'UTC' NOT NULL;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "inbox_by_route" ON "inbox_items" USING btree ("route_id") WHERE route_id is not null;--> statement-breakpoint
CREATE INDEX "routes_by_group" ON "routes" USING btree ("group_id") WHERE group_id is not null;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_group_matches_visibility" CHECK ((visibility = 'group') = (group_id is not null));