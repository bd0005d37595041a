import { PbfReader } from "pbf";
import { UNITS_PER_DEGREE } from "../packed/points";
import { MEMBER_TYPES, type OsmRelation, type OsmWay, type Tags } from "./elements";

/** Nodes as columns, with positions in the units of `Points`. Few nodes have tags. */
export interface NodeBatch {
  ids: number[];
  lats: number[];
  lngs: number[];
  tagsByIndex: Map<number, Tags>;
}

const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;

/**
 * One data block of a PBF file, which decodes only the kind of element asked for.
 * Field numbers are those of the format's osmformat.proto.
 */
export class PrimitiveBlock {
  private readonly groups: Uint8Array[] = [];
  private stringTable: Uint8Array = new Uint8Array();
  private strings: string[] | undefined;
  private granularity = 100;
  private latOffset = 0;
  private lngOffset = 0;

  constructor(bytes: Uint8Array) {
    const pbf = new PbfReader(bytes);
    for (let field; (field = pbf.nextField());) {
      if (field === 1) this.stringTable = pbf.readBytes();
      else if (field === 2) this.groups.push(pbf.readBytes());
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lngOffset = pbf.readVarint(true);
    }
  }

  nodes(): NodeBatch[] {
    return [
      ...this.readAll(GROUP_FIELDS.denseNodes, (pbf, end) => this.readDenseNodes(pbf, end)),
      ...this.readAll(GROUP_FIELDS.node, (pbf, end) => this.readNode(pbf, end)),
    ];
  }

  ways(): OsmWay[] {
    return this.readAll(GROUP_FIELDS.way, (pbf, end) => {
      let id = 0;
      const [keys, values, nodeIds, lats, lngs]: number[][] = [[], [], [], [], []];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 2) pbf.readPackedVarint(keys);
        else if (field === 3) pbf.readPackedVarint(values);
        else if (field === 8) pbf.readPackedSVarint(nodeIds);
        else if (field === 9) pbf.readPackedSVarint(lats);
        else if (field === 10) pbf.readPackedSVarint(lngs);
      }
      const positions =
        lats.length > 0 ? this.batchOf(nodeIds, sumDeltas(lats), sumDeltas(lngs)) : undefined;
      return { id, tags: this.tagsOf(keys, values), nodeIds: sumDeltas(nodeIds), positions };
    });
  }

  relations(): OsmRelation[] {
    return this.readAll(GROUP_FIELDS.relation, (pbf, end) => {
      let id = 0;
      const [keys, values, roles, memberIds, types]: number[][] = [[], [], [], [], []];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 2) pbf.readPackedVarint(keys);
        else if (field === 3) pbf.readPackedVarint(values);
        else if (field === 8) pbf.readPackedVarint(roles);
        else if (field === 9) pbf.readPackedSVarint(memberIds);
        else if (field === 10) pbf.readPackedVarint(types);
      }
      const members = sumDeltas(memberIds).map((memberId, index) => ({
        type: MEMBER_TYPES[types[index]],
        id: memberId,
        role: this.stringAt(roles[index]),
      }));
      return { id, tags: this.tagsOf(keys, values), members };
    });
  }

  private readDenseNodes(pbf: PbfReader, end: number): NodeBatch {
    const [ids, lats, lngs, keysAndValues]: number[][] = [[], [], [], []];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) pbf.readPackedSVarint(ids);
      else if (field === 8) pbf.readPackedSVarint(lats);
      else if (field === 9) pbf.readPackedSVarint(lngs);
      else if (field === 10) pbf.readPackedVarint(keysAndValues);
    }
    const batch = this.batchOf(sumDeltas(ids), sumDeltas(lats), sumDeltas(lngs));
    // Each node's keys and values end with a 0.
    for (let at = 0, index = 0; at < keysAndValues.length; at++, index++) {
      if (!keysAndValues[at]) continue;
      const tags: Record<string, string> = {};
      for (; keysAndValues[at]; at += 2) {
        tags[this.stringAt(keysAndValues[at])] = this.stringAt(keysAndValues[at + 1]);
      }
      batch.tagsByIndex.set(index, tags);
    }
    return batch;
  }

  private readNode(pbf: PbfReader, end: number): NodeBatch {
    let [id, lat, lng] = [0, 0, 0];
    const [keys, values]: number[][] = [[], []];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) id = pbf.readSVarint();
      else if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else if (field === 8) lat = pbf.readSVarint();
      else if (field === 9) lng = pbf.readSVarint();
    }
    const batch = this.batchOf([id], [lat], [lng]);
    if (keys.length > 0) batch.tagsByIndex.set(0, this.tagsOf(keys, values));
    return batch;
  }

  private batchOf(ids: number[], lats: number[], lngs: number[]): NodeBatch {
    const scaled = (values: number[], offset: number): number[] =>
      values.map((value) => Math.round((offset + this.granularity * value) / NANODEGREES_PER_UNIT));
    return {
      ids,
      lats: scaled(lats, this.latOffset),
      lngs: scaled(lngs, this.lngOffset),
      tagsByIndex: new Map(),
    };
  }

  private readAll<Item>(wanted: number, read: (pbf: PbfReader, end: number) => Item): Item[] {
    const items: Item[] = [];
    for (const group of this.groups) {
      const pbf = new PbfReader(group);
      // A group holds one kind of element, so its first field tells whether to read on.
      while (pbf.nextField() === wanted) items.push(read(pbf, pbf.readVarint() + pbf.pos));
    }
    return items;
  }

  private tagsOf(keys: number[], values: number[]): Tags {
    const tags: Record<string, string> = {};
    for (let index = 0; index < keys.length; index++) {
      tags[this.stringAt(keys[index])] = this.stringAt(values[index]);
    }
    return tags;
  }

  private stringAt(index: number): string {
    this.strings ??= new PbfReader(this.stringTable).readFields<string[]>(
      (_field, strings, pbf) => strings.push(pbf.readString()),
      [],
    );
    return this.strings[index];
  }
}

function sumDeltas(values: number[]): number[] {
  for (let index = 1; index < values.length; index++) values[index] += values[index - 1];
  return values;
}
