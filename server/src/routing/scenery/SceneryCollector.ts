import type { OsmMember, OsmRelation, OsmWay, Tags } from "../osm/elements";
import type { Collector, TaggedNode } from "../osm/readExtract";
import { NO_NAME, type NameCollector } from "../packed/names";
import { SCENERY_KINDS, sceneryKindOf, type Shape } from "./sceneryKinds";

export interface Sight {
  kind: number;
  name: number;
}

export class SceneryCollector implements Collector {
  readonly places: (Sight & { lat: number; lng: number })[] = [];
  readonly ways: (Sight & { shape: number })[] = [];
  readonly multipolygons: (Sight & { members: OsmMember[] })[] = [];
  /** By way id, the shape of each member of a multipolygon, once the extract has given it. */
  readonly memberShapes = new Map<number, number | undefined>();

  constructor(private readonly names: NameCollector) {}

  takeRelation(relation: OsmRelation): void {
    const sight = relation.tags.type === "multipolygon" && this.sightOf(relation.tags, ["area"]);
    if (!sight) return;
    const members = relation.members.filter(({ type }) => type === "way");
    this.multipolygons.push({ ...sight, members });
    for (const { id } of members) this.memberShapes.set(id, undefined);
  }

  takeWay({ id, tags, nodeIds }: OsmWay, shape: number): boolean {
    const isMember = this.memberShapes.has(id);
    if (isMember) this.memberShapes.set(id, shape);
    const sight = this.sightOf(tags, nodeIds[0] === nodeIds.at(-1) ? ["line", "area"] : ["line"]);
    if (sight) this.ways.push({ kind: sight.kind, name: sight.name, shape });
    return isMember || sight !== undefined;
  }

  takeNode({ lat, lng, tags }: TaggedNode): void {
    const sight = tags.place && tags.name && this.sightOf(tags, ["point"]);
    if (sight) this.places.push({ ...sight, lat, lng });
  }

  private sightOf(tags: Tags, shapes: Shape[]): Sight | undefined {
    const kind = sceneryKindOf(tags, shapes);
    if (kind === undefined) return undefined;
    const isBuilding = SCENERY_KINDS[kind].layer === "building";
    return { kind, name: isBuilding ? NO_NAME : this.names.idOf(tags.name) };
  }
}
