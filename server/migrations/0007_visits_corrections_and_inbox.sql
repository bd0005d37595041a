CREATE TYPE "public"."correction_status" AS ENUM('open', 'accepted', 'declined');--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"spot_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"reason" text NOT NULL,
	"status" "correction_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"forager_id" uuid,
	"spot_id" uuid,
	"comment_id" uuid,
	"visit_id" uuid,
	"correction_id" uuid,
	"push_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailings" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"occasion" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"done_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailings_user_id_topic_occasion_pk" PRIMARY KEY("user_id","topic","occasion")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"spot_id" uuid NOT NULL,
	"user_id" uuid,
	"state" "visit_state" NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"seen_on" date NOT NULL,
	"is_denied" boolean DEFAULT false NOT NULL,
	"audience" "visibility" NOT NULL,
	"audience_group_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "visit_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wants_alert_mail" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wants_reminder_mail" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wants_review_mail" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "unsubscribe_key" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "time_zone" text DEFAULT 'UTC' NOT NULL;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "was_shown" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_forager_id_users_id_fk" FOREIGN KEY ("forager_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_correction_id_corrections_id_fk" FOREIGN KEY ("correction_id") REFERENCES "public"."corrections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_push_id_pushes_id_fk" FOREIGN KEY ("push_id") REFERENCES "public"."pushes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailings" ADD CONSTRAINT "mailings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_audience_group_id_groups_id_fk" FOREIGN KEY ("audience_group_id") REFERENCES "public"."groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "corrections_by_spot" ON "corrections" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "corrections_by_user" ON "corrections" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "corrections_open" ON "corrections" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "inbox_by_user" ON "inbox_items" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inbox_by_age" ON "inbox_items" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_likes_once" ON "inbox_items" USING btree ("spot_id","forager_id") WHERE kind = 'like';--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_follows_once" ON "inbox_items" USING btree ("user_id","forager_id") WHERE kind = 'follow';--> statement-breakpoint
CREATE INDEX "inbox_by_forager" ON "inbox_items" USING btree ("forager_id") WHERE forager_id is not null;--> statement-breakpoint
CREATE INDEX "inbox_by_spot" ON "inbox_items" USING btree ("spot_id") WHERE spot_id is not null;--> statement-breakpoint
CREATE INDEX "inbox_by_comment" ON "inbox_items" USING btree ("comment_id") WHERE comment_id is not null;--> statement-breakpoint
CREATE INDEX "inbox_by_visit" ON "inbox_items" USING btree ("visit_id") WHERE visit_id is not null;--> statement-breakpoint
CREATE INDEX "inbox_by_correction" ON "inbox_items" USING btree ("correction_id") WHERE correction_id is not null;--> statement-breakpoint
CREATE INDEX "inbox_by_push" ON "inbox_items" USING btree ("push_id") WHERE push_id is not null;--> statement-breakpoint
CREATE INDEX "mailings_due" ON "mailings" USING btree ("due_at") WHERE done_at is null;--> statement-breakpoint
CREATE INDEX "visits_by_spot" ON "visits" USING btree ("spot_id","seen_at","created_at","id");--> statement-breakpoint
CREATE INDEX "visits_by_user" ON "visits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "visits_by_audience" ON "visits" USING btree ("audience_group_id") WHERE audience_group_id is not null;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "photos_one_per_visit" ON "photos" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "spots_gone_without_author" ON "spots" USING btree ("created_at","id") WHERE last_state = 'gone' and author_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_by_unsubscribe_key" ON "users" USING btree ("unsubscribe_key");--> statement-breakpoint
CREATE INDEX "users_reminded_by_mail" ON "users" USING btree ("time_zone") WHERE wants_reminder_mail;--> statement-breakpoint
ALTER TABLE "spots" DROP COLUMN "is_poisonous";--> statement-breakpoint
-- Earlier alerts join the inbox, and only the past day's count as news.
UPDATE pushes SET was_shown = created_at < now() - interval '1 day';
--> statement-breakpoint
INSERT INTO inbox_items (user_id, kind, push_id, is_read, created_at)
  SELECT user_id, 'zone_alert', id, was_shown, created_at FROM pushes;
