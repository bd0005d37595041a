CREATE TABLE "pending_upgrades" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
-- Finished by server/src/db/plantUpgrade.ts.
INSERT INTO pending_upgrades SELECT 'spot_plants' WHERE EXISTS (SELECT FROM spots);
