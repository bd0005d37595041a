CREATE TABLE "member_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"counts" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "source_ref" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "listed_as" jsonb;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "withdrawn_from" "spot_status";--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "import_key" text;--> statement-breakpoint
ALTER TABLE "member_imports" ADD CONSTRAINT "member_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "member_imports_by_user" ON "member_imports" USING btree ("user_id","created_at","id");--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_import_id_member_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."member_imports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "spots_by_source" ON "spots" USING btree ("source_id","id") WHERE source_id is not null;--> statement-breakpoint
CREATE INDEX "spots_withdrawn" ON "spots" USING btree ("id") WHERE withdrawn_from is not null;--> statement-breakpoint
CREATE INDEX "spots_by_import" ON "spots" USING btree ("import_id") WHERE import_id is not null;