/** The last links taken, as far back as a banned sequence could still be under way. */
export type Trail = readonly number[];

/** Follows a traveller through banned sequences of links, which may overlap. */
export class TurnBans {
  private readonly firstLinks = new Set<number>();
  private readonly beginnings = new Set<string>();
  private readonly banned = new Set<string>();

  constructor(sequences: number[][]) {
    for (const sequence of sequences) {
      this.firstLinks.add(sequence[0]);
      this.banned.add(sequence.join());
      for (let length = 2; length < sequence.length; length++) {
        this.beginnings.add(sequence.slice(0, length).join());
      }
    }
  }

  beginsWith(link: number): boolean {
    return this.firstLinks.has(link);
  }

  /** The trail once `link` is taken, or undefined if taking it completes a banned sequence. */
  follow(trail: Trail, link: number): Trail | undefined {
    if (!this.beginsWith(trail[0])) return [link];
    const endings = trail.map((_, start) => [...trail.slice(start), link]);
    if (endings.some((ending) => this.banned.has(ending.join()))) return undefined;
    return endings.find((ending) => this.beginnings.has(ending.join())) ?? [link];
  }
}
