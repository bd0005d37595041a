import type { Seed } from "../hierarchy/climb";
import { UNREACHABLE } from "../hierarchy/hierarchy";
import { PathTable } from "../hierarchy/PathTable";
import { costOfSeconds, secondsOfCost } from "./costs";
import type { Course } from "./course";
import type { Foothold, Join } from "./joins";
import type { ModeGraph } from "./modeGraph";

interface FootholdSeed extends Seed {
  foothold: Foothold;
}

/** The fastest course from each join to each other. A stop with no join has none. */
export class CourseTable {
  private readonly paths: PathTable<FootholdSeed>;
  /** By pair, the courses that stay on one link and so never reach a vertex. */
  private readonly hops = new Map<number, { cost: number; course: Course }>();

  /** `likelyLongestS` is a guess that speeds up the search. A wrong one changes no result. */
  constructor(
    private readonly graph: ModeGraph,
    private readonly joins: (Join | undefined)[],
    likelyLongestS: number,
  ) {
    const footholds = joins.map((join) => join?.footholds ?? []);
    const sources = footholds.map((own) => this.departures(own));
    const targets = footholds.map((own) => this.approaches(own));
    this.paths = new PathTable(graph.hierarchy, sources, targets, costOfSeconds(likelyLongestS));
    if (this.lacksPath()) this.paths = new PathTable(graph.hierarchy, sources, targets);
    this.findHops(footholds);
  }

  durationS(from: number, to: number): number | undefined {
    const cost = this.cost(from, to);
    return cost === UNREACHABLE ? undefined : secondsOfCost(cost);
  }

  /** Only for a pair that has a duration. */
  course(from: number, to: number): Course {
    const hop = this.hops.get(from * this.joins.length + to);
    if (hop) return hop.course;
    const { source, target, labels: links } = this.paths.path(from, to);
    links.unshift(source.foothold.link);
    links.push(target.foothold.link);
    return { from: source.foothold, to: target.foothold, links };
  }

  private lacksPath(): boolean {
    const { joins, paths } = this;
    return joins.some(
      (start, from) =>
        start &&
        joins.some((end, to) => end && from !== to && paths.cost(from, to) === UNREACHABLE),
    );
  }

  private cost(from: number, to: number): number {
    return this.hops.get(from * this.joins.length + to)?.cost ?? this.paths.cost(from, to);
  }

  private costBehind({ link, share }: Foothold): number {
    return Math.round(share * this.graph.linkCost[link]);
  }

  private departures(footholds: Foothold[]): FootholdSeed[] {
    const { endVertex, linkCost } = this.graph;
    return footholds.map((foothold) => ({
      vertex: endVertex[foothold.link],
      cost: linkCost[foothold.link] - this.costBehind(foothold),
      foothold,
    }));
  }

  private approaches(footholds: Foothold[]): FootholdSeed[] {
    const { first, vertex, turnCost } = this.graph.entries;
    const seeds: FootholdSeed[] = [];
    for (const foothold of footholds) {
      for (let entry = first[foothold.link]; entry < first[foothold.link + 1]; entry++) {
        const cost = turnCost[entry] + this.costBehind(foothold);
        seeds.push({ vertex: vertex[entry], cost, foothold });
      }
    }
    return seeds;
  }

  private findHops(footholds: Foothold[][]): void {
    const placed: { stop: number; foothold: Foothold }[] = [];
    footholds.forEach((own, stop) => own.forEach((foothold) => placed.push({ stop, foothold })));
    for (const { stop: fromStop, foothold: from } of placed) {
      for (const { stop: toStop, foothold: to } of placed) {
        if (from.link !== to.link || from.share > to.share) continue;
        const cost = this.costBehind(to) - this.costBehind(from);
        if (cost > this.cost(fromStop, toStop)) continue;
        const course = { from, to, links: [from.link] };
        this.hops.set(fromStop * footholds.length + toStop, { cost, course });
      }
    }
  }
}
