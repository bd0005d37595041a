CREATE TABLE "reporters" (
	"mailbox_hash" text PRIMARY KEY NOT NULL,
	"day" timestamp (3) with time zone NOT NULL,
	"spots_that_day" integer DEFAULT 0 NOT NULL,
	"is_trusted" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"link_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "reports_of_spot";--> statement-breakpoint
DROP INDEX "reports_of_comment";--> statement-breakpoint
DROP INDEX "reports_of_user";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "mailbox_hash" text;--> statement-breakpoint
UPDATE "reports" SET "mailbox_hash" = rtrim(translate(encode(sha256(convert_to(coalesce((
	SELECT CASE WHEN host IN ('gmail.com', 'googlemail.com') THEN replace(box, '.', '') || '@gmail.com' ELSE box || '@' || host END
	FROM "users", split_part(split_part("email", '@', 1), '+', 1) box, split_part("email", '@', 2) host
	WHERE "users"."id" = "reports"."user_id"
), "user_id"::text, "id"::text), 'UTF8')), 'base64'), '+/', '-_'), '=');--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "mailbox_hash" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "group_id" uuid;--> statement-breakpoint
CREATE INDEX "sign_in_links_by_code" ON "sign_in_links" USING btree ("code_hash");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_by_mailbox" ON "reports" USING btree ("mailbox_hash");--> statement-breakpoint
CREATE INDEX "reports_by_group" ON "reports" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "reports_of_spot" ON "reports" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "reports_of_comment" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "reports_of_user" ON "reports" USING btree ("reported_user_id");