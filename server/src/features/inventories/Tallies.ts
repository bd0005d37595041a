const MAX_EXAMPLES = 3;
const MAX_EXAMPLE_LENGTH = 70;

/** Counts of several kinds, each with its first few examples. */
export class Tallies<Kind> extends Map<Kind, { count: number; examples: Set<string> }> {
  add(kind: Kind, example: () => string): void {
    const tally = this.get(kind) ?? { count: 0, examples: new Set() };
    this.set(kind, tally);
    tally.count++;
    // A file's text must not steer the terminal.
    if (tally.examples.size < MAX_EXAMPLES)
      tally.examples.add(example().slice(0, MAX_EXAMPLE_LENGTH).replace(/\p{C}/gu, " "));
  }

  countOf(kind: Kind): number {
    return this.get(kind)?.count ?? 0;
  }

  /** A line of the report. */
  describe(kind: Kind, label: string): string {
    const { count, examples } = this.get(kind)!;
    return `${count.toLocaleString("en").padStart(9)}  ${label} (such as ${[...examples].join(", ")})`;
  }
}
