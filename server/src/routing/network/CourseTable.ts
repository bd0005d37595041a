import type { TravelMode } from "@/core/travelModes";
import type { Seed } from "../hierarchy/climb";
import { UNREACHABLE } from "../hierarchy/hierarchy";
import { PathTable } from "../hierarchy/PathTable";
import { secondsOfCost } from "./costs";
import type { Foothold, Join } from "./joins";
import type { ModeGraph } from "./modeGraph";

/** A way through the network. Its first and last links are followed only in part. */
export interface Course {
  from: Foothold;
  to: Foothold;
  links: number[];
}

/** The part of a leg that is made in one mode. */
export interface Stage {
  mode: TravelMode;
  from: Join;
  to: Join;
  course: Course;
}

interface Hop {
  cost: number;
  penalty: number;
  course: Course;
}

interface FootholdSeed extends Seed {
  foothold: Foothold;
}

/** The part of a link's cost or penalty that lies behind a foothold. */
function behind({ link, share }: Foothold, perLink: Int32Array): number {
  return Math.round(share * perLink[link]);
}

/** The best course from each join to each other, up to a cost. A stop with no join has none. */
export class CourseTable {
  private readonly paths: PathTable<FootholdSeed>;
  /** By pair, the courses that stay on one link and so never reach a vertex. */
  private readonly hops: (Hop | undefined)[];

  constructor(
    private readonly graph: ModeGraph,
    private readonly mode: TravelMode,
    private readonly joins: (Join | undefined)[],
    maxCost?: number,
  ) {
    const footholds = joins.map((join) => join?.footholds ?? []);
    const sources = footholds.map((own) => this.departures(own));
    const targets = footholds.map((own) => this.approaches(own));
    this.paths = new PathTable(graph.hierarchy, sources, targets, maxCost, graph.arcPenalty);
    this.hops = new Array<Hop | undefined>(joins.length ** 2);
    this.findHops(footholds);
  }

  durationS(from: number, to: number): number | undefined {
    const hop = this.hops[from * this.joins.length + to];
    if (hop) return secondsOfCost(hop.cost - hop.penalty);
    const cost = this.paths.cost(from, to);
    return cost === UNREACHABLE ? undefined : secondsOfCost(cost - this.paths.penalty(from, to));
  }

  /** Only for a pair that has a duration. */
  stage(from: number, to: number): Stage {
    const [start, end] = [this.joins[from], this.joins[to]] as Join[];
    return { mode: this.mode, from: start, to: end, course: this.course(from, to) };
  }

  /** Whether each join has a path to each other. */
  isComplete(): boolean {
    const { joins, paths } = this;
    for (let from = 0; from < joins.length; from++) {
      for (let to = 0; to < joins.length; to++) {
        if (from !== to && joins[from] && joins[to] && paths.cost(from, to) === UNREACHABLE)
          return false;
      }
    }
    return true;
  }

  private course(from: number, to: number): Course {
    const hop = this.hops[from * this.joins.length + to];
    if (hop) return hop.course;
    const { source, target, labels: links } = this.paths.path(from, to);
    links.unshift(source.foothold.link);
    links.push(target.foothold.link);
    return { from: source.foothold, to: target.foothold, links };
  }

  private departures(footholds: Foothold[]): FootholdSeed[] {
    const { endVertex, linkCost, linkPenalty } = this.graph;
    return footholds.map((foothold) => ({
      vertex: endVertex[foothold.link],
      cost: linkCost[foothold.link] - behind(foothold, linkCost),
      penalty: linkPenalty[foothold.link] - behind(foothold, linkPenalty),
      foothold,
    }));
  }

  private approaches(footholds: Foothold[]): FootholdSeed[] {
    const { entries, linkCost, linkPenalty } = this.graph;
    const { first, vertex, turnCost } = entries;
    const seeds: FootholdSeed[] = [];
    for (const foothold of footholds) {
      const penalty = behind(foothold, linkPenalty);
      for (let entry = first[foothold.link]; entry < first[foothold.link + 1]; entry++) {
        const cost = turnCost[entry] + behind(foothold, linkCost);
        seeds.push({ vertex: vertex[entry], cost, penalty, foothold });
      }
    }
    return seeds;
  }

  private findHops(footholds: Foothold[][]): void {
    const byLink = new Map<number, { stop: number; foothold: Foothold }[]>();
    for (let stop = 0; stop < footholds.length; stop++) {
      for (const foothold of footholds[stop]) {
        const sharers = byLink.get(foothold.link) ?? [];
        byLink.set(foothold.link, sharers);
        sharers.push({ stop, foothold });
        for (const other of sharers) {
          this.offerHop(other.stop, other.foothold, stop, foothold);
          if (other.foothold !== foothold)
            this.offerHop(stop, foothold, other.stop, other.foothold);
        }
      }
    }
  }

  private offerHop(fromStop: number, from: Foothold, toStop: number, to: Foothold): void {
    if (from.behindM > to.behindM) return;
    const { linkCost, linkPenalty } = this.graph;
    const pair = fromStop * this.joins.length + toStop;
    const cost = behind(to, linkCost) - behind(from, linkCost);
    if (cost > (this.hops[pair]?.cost ?? this.paths.cost(fromStop, toStop))) return;
    const penalty = Math.min(cost, behind(to, linkPenalty) - behind(from, linkPenalty));
    this.hops[pair] = { cost, penalty, course: { from, to, links: [from.link] } };
  }
}
