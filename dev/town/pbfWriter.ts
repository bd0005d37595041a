import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";
import {
  MEMBER_TYPES,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from "@/server/src/routing/osm/elements";
import { UNITS_PER_DEGREE } from "@/server/src/routing/packed/points";
import type { MapDraft, OsmNode } from "./MapDraft";

// Field numbers are those of the format's fileformat.proto and osmformat.proto.
const ELEMENTS_PER_BLOCK = 8000;
const STEPS_PER_DEGREE = 1e7;

type StringId = (text: string) => number;
type WriteGroup<Element> = (pbf: PbfWriter, elements: Element[], stringId: StringId) => void;

/** The bytes of an `.osm.pbf` file. */
export function encodePbf({ nodes, ways, relations }: MapDraft): Buffer {
  const header = message((pbf) => {
    pbf.writeStringField(4, "OsmSchema-V0.6");
    pbf.writeStringField(4, "DenseNodes");
  });
  return Buffer.concat([
    frame("OSMHeader", packed(header)),
    ...blocksOf(nodes, writeNodes),
    ...blocksOf(ways, writeWays),
    ...blocksOf(relations, writeRelations),
  ]);
}

export function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

export function frame(type: string, blob: Uint8Array): Buffer {
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function packed(block: Uint8Array): Uint8Array {
  return message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: 1 }));
  });
}

function* blocksOf<Element>(elements: Element[], write: WriteGroup<Element>): Iterable<Buffer> {
  for (let first = 0; first < elements.length; first += ELEMENTS_PER_BLOCK) {
    const ids = new Map([["", 0]]);
    const stringId: StringId = (text) => ids.get(text) ?? ids.set(text, ids.size).size - 1;
    const group = message((pbf) =>
      write(pbf, elements.slice(first, first + ELEMENTS_PER_BLOCK), stringId),
    );
    const strings = message((pbf) => ids.forEach((_, text) => pbf.writeStringField(1, text)));
    const block = message((pbf) => {
      pbf.writeBytesField(1, strings);
      pbf.writeBytesField(2, group);
    });
    yield frame("OSMData", packed(block));
  }
}

function writeNodes(pbf: PbfWriter, nodes: OsmNode[], stringId: StringId): void {
  const steps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);
  nested(pbf, 2, () => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => steps(lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => steps(lng))));
    const tags = nodes.flatMap((node) =>
      node.tags ? [...pairsOf(node.tags).flat().map(stringId), 0] : 0,
    );
    pbf.writePackedVarint(10, tags);
  });
}

function writeWays(pbf: PbfWriter, ways: OsmWay[], stringId: StringId): void {
  for (const way of ways) {
    nested(pbf, 3, () => {
      writeIdAndTags(pbf, way, stringId);
      pbf.writePackedSVarint(8, deltas(way.nodeIds));
      if (!way.positions) return;
      const steps = (units: number): number => units * (STEPS_PER_DEGREE / UNITS_PER_DEGREE);
      pbf.writePackedSVarint(9, deltas(way.positions.lats.map(steps)));
      pbf.writePackedSVarint(10, deltas(way.positions.lngs.map(steps)));
    });
  }
}

function writeRelations(pbf: PbfWriter, relations: OsmRelation[], stringId: StringId): void {
  for (const relation of relations) {
    const roles = relation.members.map(({ role }) => stringId(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    nested(pbf, 4, () => {
      writeIdAndTags(pbf, relation, stringId);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map(({ id }) => id)));
      pbf.writePackedVarint(10, types);
    });
  }
}

function writeIdAndTags(
  pbf: PbfWriter,
  { id, tags }: OsmWay | OsmRelation,
  stringId: StringId,
): void {
  const pairs = pairsOf(tags);
  const [keys, values] = [0, 1].map((side) => pairs.map((pair) => stringId(pair[side])));
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, keys);
  pbf.writePackedVarint(3, values);
}

function nested(pbf: PbfWriter, field: number, write: () => void): void {
  pbf.writeMessage(field, write, undefined);
}

function pairsOf(tags: Tags): [string, string][] {
  return Object.entries(tags).filter((pair): pair is [string, string] => Boolean(pair[1]));
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
