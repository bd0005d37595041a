import { boolean, index, pgTable, smallint, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";
import { snackType, spots } from "./spots";

export const seasonReminders = pgTable(
  "season_reminders",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    spotId: uuid().references(() => spots.id, { onDelete: "set null" }),
    snackType: snackType().notNull(),
    month: smallint().notNull(),
    enabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (reminder) => [
    index("season_reminders_by_user").on(reminder.userId, reminder.createdAt, reminder.id),
    index("season_reminders_by_spot").on(reminder.spotId),
  ],
);
