import { countOf } from "@/core/text";
import type { SpotChanges } from "./SpotChanges";
import { Tallies } from "./Tallies";

const SKIP_REASONS = {
  unlisted: "not a listed fruit or nut",
  poisonous: "poisonous",
  ornamental: "ornamental, bitter or fruitless",
  vague: "named too vaguely to be safe",
  unnamed: "no name that tells the plant",
  gone: "dead, felled or a stump",
  private: "privately owned",
  forbidden: "not for picking",
  unshared: "marked as private or for a group",
  position: "no usable position",
  no_point: "a line or an area, and no point",
  misaligned: "more cells than the header has columns",
};

export type SkipReason = keyof typeof SKIP_REASONS;

/** What became of each row of an inventory. A row with several plants is tallied once for each. */
export class ImportReport {
  rows = 0;
  /** Edible trees, whether or not they were on the map before. */
  trees = 0;
  unreadableSeasons = 0;
  readonly skipped = new Tallies<SkipReason>();
  /** Null when the file was compared with no database. */
  changes: SpotChanges | null = null;

  /** The spots that join the map, for the first time or again. */
  get added(): number {
    return this.changes
      ? this.changes.countOf("added") + this.changes.countOf("returned")
      : this.trees;
  }

  toString(): string {
    const { rows, added, skipped, changes, unreadableSeasons } = this;
    const isDryRun = changes?.isDryRun ?? true;
    const reasons = [...skipped.keys()].sort((a, b) => skipped.countOf(b) - skipped.countOf(a));
    const skippedCount = reasons.reduce((sum, reason) => sum + skipped.countOf(reason), 0);
    return [
      `${isDryRun ? "Would import" : "Added"} ${countOf(added, "spot")} from ${countOf(rows, "row")}.`,
      ...(changes?.lines() ?? []),
      skippedCount > 0 && `Skipped ${countOf(skippedCount, "row")}:`,
      ...reasons.map((reason) => skipped.describe(reason, SKIP_REASONS[reason])),
      unreadableSeasons > 0 &&
        `The ripening dates of ${countOf(unreadableSeasons, "tree")} could not be read, so the usual months stand in.`,
      isDryRun && "This was a dry run: nothing was changed.",
    ]
      .filter(Boolean)
      .join("\n");
  }
}
