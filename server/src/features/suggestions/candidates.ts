import { sql } from "drizzle-orm";
import type { SuggestionRequest } from "@/core/api/suggestions";
import { foldText } from "@/core/foldText";
import { plantOfSpot } from "@/core/plants/spotPlant";
import { averageRating } from "@/core/ratings";
import { toSeasonMask } from "@/core/seasons";
import type { SpotFilters } from "@/core/spotFilters";
import { firstRipeDay } from "@/core/visits";
import type { Context } from "../../context";
import { commaList } from "../../db/database";
import { arrayText } from "../../db/statementValues";
import { spots, type SpotRow } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";
import { openMapIndex } from "../map/mapIndex";
import { rankNearest } from "../map/nearbyList";
import { input, prepareRows } from "../map/preparedRows";
import { BEFORE_ALL } from "../map/rangeScans";
import type { Rank } from "../map/rangeScans";
import { reachOf } from "./reach";
import type { Prospect } from "./search/loopProblem";

/** A spot that a loop may call at in its season. */
export interface Candidate extends Prospect, Rank {
  seasonMask: number;
  /** The day of a visit that still counts. Unless it says ripe, it speaks against the spot. */
  recentlySeenOn: string | null;
}

export type Wish = SuggestionRequest & { viewerId: string };

/** Both give the nearest first. */
export interface CandidateReads {
  listRipe: (wish: Wish) => Promise<Candidate[]>;
  listInAnySeason: (wish: Wish) => Promise<Candidate[]>;
}

const MOST_READ = { nearest: 500, farther: 150, seenRipe: 150 };
/** Better than a poor rating, and worse than a fair one. */
const UNRATED_STARS = 2.5;

const FIELDS = [
  ...(["id", "lat", "lng", "snackType", "plantId", "plantName", "seasonMask"] as const),
  ...(["access", "lastState", "lastSeenOn", "ratingSum", "ratingCount"] as const),
];
type Row = Pick<SpotRow, (typeof FIELDS)[number]>;

export function isInSeason({ seasonMask }: Candidate, month: number): boolean {
  return (seasonMask & toSeasonMask([month])) !== 0;
}

function toCandidate(row: Row, { distanceM }: Rank, wish: Wish, since: string): Candidate | [] {
  const plant = plantOfSpot(row);
  const areMushroomsWanted = wish.plant !== undefined || wish.types?.includes("mushroom");
  if (row.snackType === "mushroom" && !areMushroomsWanted) return [];
  if (plant?.isPoisonous || row.lastState === "gone" || row.access === "ask") return [];
  const { id, lat, lng, seasonMask, lastSeenOn } = row;
  const recentlySeenOn = lastSeenOn && lastSeenOn >= since ? lastSeenOn : null;
  return {
    id,
    lat,
    lng,
    distanceM,
    seasonMask,
    recentlySeenOn,
    isSeenRipe: recentlySeenOn !== null && row.lastState === "ripe",
    // By name, so that a bare "apple" and the catalogue's apple are one plant.
    plant: foldText(plant?.names.en[0] ?? row.plantName ?? row.snackType),
    rating: Math.round(10 * (averageRating(row) ?? UNRATED_STARS)),
  };
}

/** Reads a bounded number of spots, however many there are in reach. */
export function candidateReads({ db, now }: Pick<Context, "db" | "now">): CandidateReads {
  const index = openMapIndex(db);
  const columns = FIELDS.map((field) => sql`${spots[field]} as ${sql.identifier(field)}`);
  const readRows = prepareRows<Row>(
    db,
    "read_loop_candidates",
    sql`select json_agg(found) from (select ${commaList(columns)} from ${spots}
      where ${spots.id} = any(${input("ids", "uuid[]")}) and ${canSeeSpot(input("viewerId", "uuid"))}) found`,
  );

  function rank(wish: Wish, filters: SpotFilters, limit: number, beyondM = -1): Promise<Rank[]> {
    const { viewerId, start: origin, types, plant } = wish;
    const radiusM = reachOf(wish).utmostM;
    const search = { ...filters, viewerId, origin, types, plant, radiusM, now: now() };
    return rankNearest(index, search, { ...BEFORE_ALL, distanceM: beyondM }, limit);
  }

  /** Where spots are dense, the nearest alone would make a loop round one orchard. */
  async function rankInSeason(wish: Wish): Promise<Rank[]> {
    const { month } = wish;
    const { turningM } = reachOf(wish);
    const nearest = await rank(wish, { month }, MOST_READ.nearest);
    if ((nearest.at(MOST_READ.nearest - 1)?.distanceM ?? Infinity) >= turningM) return nearest;
    return [...nearest, ...(await rank(wish, { month }, MOST_READ.farther, turningM))];
  }

  async function read(wish: Wish, ranks: Rank[]): Promise<Candidate[]> {
    const rankById = new Map(ranks.map((each) => [each.id, each]));
    const ids = arrayText([...rankById.keys()]);
    const rows = await readRows({ ids, viewerId: wish.viewerId });
    const since = firstRipeDay(now());
    return rows
      .flatMap((row) => toCandidate(row, rankById.get(row.id)!, wish, since))
      .sort((a, b) => a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1));
  }

  return {
    async listRipe(wish) {
      const ranks = await Promise.all([
        rank(wish, { ripe: true }, MOST_READ.seenRipe),
        rankInSeason(wish),
      ]);
      return (await read(wish, ranks.flat())).filter(
        (spot) => spot.isSeenRipe || (isInSeason(spot, wish.month) && !spot.recentlySeenOn),
      );
    },
    listInAnySeason: async (wish) => read(wish, await rank(wish, {}, MOST_READ.nearest)),
  };
}
