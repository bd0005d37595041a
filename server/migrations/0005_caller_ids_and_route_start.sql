ALTER TABLE "routes" ADD COLUMN "start_from_here" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "client_writes_by_id" ON "client_writes" USING btree ("id");