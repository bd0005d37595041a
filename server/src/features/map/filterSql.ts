import { sql, type SQL } from "drizzle-orm";
import {
  activeFilters,
  FILTER_NAMES,
  RADIUS_SLACK_M,
  type FilterName,
  type FilterValues,
} from "@/core/spotFilters";
import { firstRipeDay } from "@/core/visits";
import { arrayText } from "../../db/statementValues";
import { input } from "./preparedRows";
import type { SpotSearch } from "./spotSearch";

/**
 * Where a search finds its public spots, from the most spots to the fewest. It takes the last that
 * one of its filters names, and each holds the columns that the filters of those before it test.
 */
const SOURCES = ["totals", "tallies", "types", "plant", "ripe", "author", "nowhere"] as const;
export type Source = (typeof SOURCES)[number];

interface FilterRule<Value> {
  source: Source;
  /** The SQL type and the value that a statement is given under the filter's name. */
  type: string;
  toValue?: (value: Value, search: SpotSearch) => unknown;
  /** Null for a filter that is part of the search's area. */
  test: ((value: SQL) => SQL) | null;
}

const NOBODY = "00000000-0000-0000-0000-000000000000";

/** What the ids of a genus's species start with, and null for a species. */
const speciesPrefix = (id: SQL): SQL => sql`(select ${id} || '-' where strpos(${id}, '-') = 0)`;

const FILTER_RULES: { [Name in FilterName]: FilterRule<FilterValues[Name]> } = {
  types: {
    source: "types",
    type: "snack_type[]",
    toValue: (types) => arrayText([...new Set(types)]),
    test: (types) => sql`snack_type = any(${types})`,
  },
  month: {
    source: "tallies",
    type: "int2",
    test: (month) => sql`season_mask & (select 1 << (${month} - 1)) <> 0`,
  },
  minRating: { source: "tallies", type: "int2", test: (stars) => sql`rating_band >= ${stars}` },
  radiusM: {
    source: "totals",
    type: "float8",
    toValue: (radiusM) => radiusM + RADIUS_SLACK_M,
    test: null,
  },
  plant: {
    source: "plant",
    type: "text",
    test: (id) => sql`(plant_id = ${id} or starts_with(plant_id, ${speciesPrefix(id)}))`,
  },
  ripe: {
    source: "ripe",
    type: "date",
    toValue: (_isOn, { now }) => firstRipeDay(now),
    test: (firstDay) => sql`(last_state = 'ripe' and last_seen_on >= ${firstDay})`,
  },
  mine: {
    source: "author",
    type: "uuid",
    toValue: (_isOn, { viewerId }) => viewerId ?? NOBODY,
    test: (viewerId) => sql`author_id = ${viewerId}`,
  },
  groupId: { source: "nowhere", type: "uuid", test: (groupId) => sql`group_id = ${groupId}` },
};

const rankOf = (source: Source): number => SOURCES.indexOf(source);

export function sourceOf(search: SpotSearch): Source {
  const ranks = activeFilters(search).map((name) => rankOf(FILTER_RULES[name].source));
  return SOURCES[Math.max(0, ...ranks)];
}

/** Whether crowded squares keep the count that a search asks for. A plant's is kept only by month. */
export function hasTallies(search: SpotSearch): boolean {
  const tested = activeFilters(search).filter((name) => FILTER_RULES[name].test);
  return (
    tested.every((name) => rankOf(FILTER_RULES[name].source) <= rankOf("types")) ||
    tested.every((name) => name === "plant" || name === "month")
  );
}

/** Null for each filter that is off. */
export function filterValues(search: SpotSearch): Record<string, unknown> {
  const active = activeFilters(search);
  const valueOf = <Name extends FilterName>(name: Name): unknown => {
    const value = search[name] as FilterValues[Name];
    return FILTER_RULES[name].toValue?.(value, search) ?? value;
  };
  return Object.fromEntries(
    FILTER_NAMES.map((name) => [name, active.includes(name) ? valueOf(name) : null]),
  );
}

export function filterInput(name: FilterName): SQL {
  return input(name, FILTER_RULES[name].type);
}

/** As one opaque test, or the planner would expect almost no row to pass and sort them all. */
function passesAll(names: FilterName[]): SQL {
  const tests = names.flatMap((name) => {
    const [{ test }, value] = [FILTER_RULES[name], filterInput(name)];
    return test ? sql`(${value} is null or ${test(value)})` : [];
  });
  return tests.length > 0 ? sql`coalesce(${sql.join(tests, sql` and `)}, false)` : sql`true`;
}

/** Tests every filter that a search from this source can have on. */
export function passesFilters(source: Source): SQL {
  return passesAll(
    FILTER_NAMES.filter((name) => rankOf(FILTER_RULES[name].source) <= rankOf(source)),
  );
}
