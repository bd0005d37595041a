import {
  bigint,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";
import { snackType } from "./spots";

// These tables follow from the listed spots alone, so a count gives no other spot away. For each
// square in `mapSquares`, what is stored plus the rows of `mapChanges` inside it is the truth.

/** The sums give a cluster its centre. They are whole numbers, exact up to 2^27 spots. */
const sums = {
  count: integer().notNull(),
  sumX: doublePrecision().notNull(),
  sumY: doublePrecision().notNull(),
};

/** The squares of the grid, of any size, that hold too many spots to count at each read. */
export const mapSquares = pgTable("map_squares", {
  id: bigint({ mode: "number" }).primaryKey(),
  ...sums,
});

/** The spots of each of `mapSquares`, by type, month and rating. */
export const mapTallies = pgTable(
  "map_tallies",
  {
    squareId: bigint({ mode: "number" }).notNull(),
    snackType: snackType().notNull(),
    /** A spot counts under each month of its season, and under 0. */
    month: smallint().notNull(),
    /** It also counts under each minimum that its rating meets, from 0. */
    minRating: smallint().notNull(),
    ...sums,
  },
  (tally) => [
    primaryKey({ columns: [tally.squareId, tally.month, tally.minRating, tally.snackType] }),
  ],
);

/** The spots of each of the larger `mapSquares`, by plant and month. */
export const mapPlantTallies = pgTable(
  "map_plant_tallies",
  {
    squareId: bigint({ mode: "number" }).notNull(),
    ...sums,
    genus: text().notNull(),
    plantId: text().notNull(),
    month: smallint().notNull(),
  },
  (tally) => [primaryKey({ columns: [tally.squareId, tally.month, tally.genus, tally.plantId] })],
);

/** Written by triggers on `spots`. Writers only append here, so they never wait for each other. */
export const mapChanges = pgTable("map_changes", {
  cell: bigint({ mode: "number" }).notNull(),
  x: integer().notNull(),
  y: integer().notNull(),
  snackType: snackType().notNull(),
  seasonMask: smallint().notNull(),
  ratingBand: smallint().notNull(),
  /** 1 for a spot that joined the public map and -1 for one that left it. An edit is both. */
  sign: smallint().notNull(),
  plantId: text(),
});
