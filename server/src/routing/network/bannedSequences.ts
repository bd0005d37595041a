import type { OsmMember } from "../osm/elements";
import type { Profile } from "../profiles/profile";
import { restrictionKindOf } from "../profiles/restrictionRules";
import type { Survey } from "./buildNetwork";
import { endJunction, linksAfter, reverseOf } from "./network";

/** Turns the restrictions that bind a mode into the sequences of links that it may not take. */
export function bannedSequences(
  survey: Survey,
  profile: Profile,
  isOpen: (link: number) => boolean,
): number[][] {
  const { network, roads, restrictions, firstEdge, junctionNodes, shapes } = survey;
  const memberIds = new Set(restrictions.flatMap(({ members }) => members.map(({ id }) => id)));
  const roadsById = new Map<number, number>();
  roads.forEach(({ wayId }, road) => memberIds.has(wayId) && roadsById.set(wayId, road));

  /** A member way's links from end to end, in either direction. */
  function traversalsOf({ type, id }: OsmMember): number[][] {
    const road = roadsById.get(id);
    if (type !== "way" || road === undefined) return [];
    const length = firstEdge[road + 1] - firstEdge[road];
    const forward = Array.from({ length }, (_, index) => 2 * (firstEdge[road] + index));
    return length > 0 ? [forward, forward.map(reverseOf).reverse()] : [];
  }

  const endOf = (path: number[]): number => endJunction(network, path[path.length - 1]);

  function extend(paths: number[][], onward: number[][]): number[][] {
    return paths.flatMap((path) =>
      onward
        .filter((links) => network.startJunction[links[0]] === endOf(path))
        .map((links) => [...path, ...links]),
    );
  }

  function through(paths: number[][], via: OsmMember): number[][] {
    if (via.type === "node") {
      return paths.filter((path) => junctionNodes[endOf(path)] === shapes.nodeWithId(via.id));
    }
    // A way that ends where it starts leads nowhere, and would double the paths each time.
    const isLoop = (links: number[]): boolean => network.startJunction[links[0]] === endOf(links);
    return extend(
      paths,
      traversalsOf(via).filter((links) => !isLoop(links)),
    );
  }

  /** From the last link of `from` to the first of `to`. Empty if the members do not connect. */
  function turnsOf(members: OsmMember[]): number[][] {
    const [from, vias, to] = ["from", "via", "to"].map((wanted) =>
      members.filter(({ role }) => role === wanted),
    );
    if (vias.length === 0) return [];
    const entries = from.flatMap(traversalsOf).map((links) => links.slice(-1));
    const exits = to.flatMap(traversalsOf).map((links) => links.slice(0, 1));
    return extend(vias.reduce(through, entries), exits).filter((turn) => turn.every(isOpen));
  }

  function departuresFrom(turns: number[][]): number[][] {
    const isOnTurn = (path: number[]): boolean =>
      turns.some((turn) => path.every((link, index) => link === turn[index]));
    return turns
      .flatMap((turn) => turn.slice(1).map((_, index) => turn.slice(0, index + 1)))
      .flatMap((path) => linksAfter(network, path[path.length - 1]).map((link) => [...path, link]))
      .filter((path) => !isOnTurn(path));
  }

  return restrictions.flatMap(({ tags, members }) => {
    const kind = restrictionKindOf(profile, tags);
    if (!kind) return [];
    return kind === "no" ? turnsOf(members) : departuresFrom(turnsOf(members));
  });
}
