import type { LatLng } from "@/core/geo";
import type { OsmMember, OsmRelation, OsmWay, Tags } from "@/server/src/routing/osm/elements";

export interface OsmNode extends LatLng {
  id: number;
  tags?: Tags;
}

/** Real ids have outgrown 32 bits, so these do too. */
const FIRST_ID = 2 ** 33;

/** OpenStreetMap data in the making. Each method returns the new element's id. */
export class MapDraft {
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmWay[] = [];
  readonly relations: OsmRelation[] = [];
  private nextId = FIRST_ID;

  node({ lat, lng }: LatLng, tags?: Tags): number {
    this.nodes.push({ id: this.nextId, lat, lng, tags });
    return this.nextId++;
  }

  way(nodeIds: number[], tags: Tags = {}): number {
    this.ways.push({ id: this.nextId, nodeIds, tags });
    return this.nextId++;
  }

  relation(members: OsmMember[], tags: Tags): number {
    this.relations.push({ id: this.nextId, members, tags });
    return this.nextId++;
  }
}
