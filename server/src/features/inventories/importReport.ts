import { countOf } from "@/core/text";

const SKIP_REASONS = {
  unlisted: "not a listed fruit or nut",
  poisonous: "poisonous",
  ornamental: "ornamental, bitter or fruitless",
  vague: "named too vaguely to be safe",
  unnamed: "no botanical name",
  gone: "dead, felled or a stump",
  private: "privately owned",
  unshared: "marked as private or for a group",
  position: "no usable position",
  misaligned: "more cells than the header has columns",
};
const MAX_EXAMPLES = 3;

export type SkipReason = keyof typeof SKIP_REASONS;

/** What became of each row of an inventory. */
export class ImportReport {
  /** Edible trees, whether or not they were on the map before. */
  trees = 0;
  /** Stays null in a dry run. */
  added: number | null = null;
  unreadableSeasons = 0;
  readonly skipped = new Map<SkipReason, { count: number; examples: Set<string> }>();

  get rows(): number {
    return [...this.skipped.values()].reduce((sum, { count }) => sum + count, this.trees);
  }

  noteSkipped(reason: SkipReason, example: string): void {
    const tally = this.skipped.get(reason) ?? { count: 0, examples: new Set() };
    this.skipped.set(reason, tally);
    tally.count++;
    if (tally.examples.size < MAX_EXAMPLES) tally.examples.add(example);
  }

  toString(): string {
    const { rows, trees, added, unreadableSeasons } = this;
    const outcome =
      added === null ? `Would import ${countOf(trees, "spot")}` : `Added ${countOf(added, "spot")}`;
    const reasons = [...this.skipped]
      .sort(([, a], [, b]) => b.count - a.count)
      .map(
        ([reason, { count, examples }]) =>
          `${count.toLocaleString("en").padStart(9)}  ${SKIP_REASONS[reason]} (such as ${[...examples].join(", ")})`,
      );
    return [
      `${outcome} from ${countOf(rows, "row")}.`,
      added !== null && added < trees && `Imported before: ${countOf(trees - added, "tree")}.`,
      rows > trees && `Skipped ${countOf(rows - trees, "row")}:`,
      ...reasons,
      unreadableSeasons > 0 &&
        `The ripening dates of ${countOf(unreadableSeasons, "tree")} could not be read, so the usual months stand in.`,
      added === null && "This was a dry run: the database was neither read nor changed.",
    ]
      .filter(Boolean)
      .join("\n");
  }
}
