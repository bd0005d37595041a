ALTER TABLE "photos" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "small" "bytea";--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photos_by_user" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_without_small" ON "photos" USING btree ("spot_id") WHERE small is null;--> statement-breakpoint
UPDATE "photos" SET "user_id" = "spots"."author_id" FROM "spots" WHERE "spots"."id" = "photos"."spot_id";
