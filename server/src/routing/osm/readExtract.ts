import { intList, NumberList } from "../packed/NumberList";
import { toUnits } from "../packed/points";
import type { OsmRelation, OsmWay, Tags } from "./elements";
import { decoding, forEachBlock } from "./pbfBlocks";
import { PrimitiveBlock } from "./PrimitiveBlock";
import { NO_NODE, WayShapes } from "./WayShapes";

export interface TaggedNode {
  /** Its number in the `WayShapes`, or `NO_NODE` if no kept way has it. */
  node: number;
  lat: number;
  lng: number;
  tags: Tags;
}

/** Takes what it needs from an extract. It is shown relations, then ways, then nodes. */
export interface Collector {
  takeRelation(relation: OsmRelation): void;
  /** Returns whether it wants the way's shape, which is then kept under the number `shape`. */
  takeWay(way: OsmWay, shape: number): boolean;
  takeNode?(node: TaggedNode): void;
}

const PASS_COUNT = 3;

/**
 * A file lists nodes first, but only its relations and ways tell which are needed. Reading it once
 * for each, backwards, keeps memory in step with what is wanted and not with the file.
 */
export async function readExtract(
  path: string,
  collectors: Collector[],
  onProgress: (share: number) => void,
): Promise<WayShapes> {
  let passesDone = 0;
  async function pass<Item>(
    itemsOf: (block: PrimitiveBlock) => Item[],
    visit: (item: Item) => void,
  ): Promise<void> {
    await forEachBlock(path, (bytes, shareRead) => {
      decoding(() => itemsOf(new PrimitiveBlock(bytes))).forEach(visit);
      onProgress((passesDone + shareRead) / PASS_COUNT);
    });
    passesDone++;
  }

  await pass(
    (block) => block.relations(),
    (relation) => collectors.forEach((collector) => collector.takeRelation(relation)),
  );

  const firstNode = intList();
  const nodeIds = new NumberList<Float64Array>(Float64Array);
  /** Triples of an index into `nodeIds`, a latitude and a longitude. */
  const placedByWays = intList();
  await pass(
    (block) => block.ways(),
    (way) => {
      const answers = collectors.map((collector) => collector.takeWay(way, firstNode.length));
      if (!answers.includes(true)) return;
      firstNode.push(nodeIds.length);
      way.nodeIds.forEach((id, index) => {
        // A node beyond the extract's edge is given a latitude that does not exist.
        if (way.positions && Math.abs(way.positions.lats[index]) <= toUnits(90)) {
          placedByWays.push(nodeIds.length);
          placedByWays.push(way.positions.lats[index]);
          placedByWays.push(way.positions.lngs[index]);
        }
        nodeIds.push(id);
      });
    },
  );
  firstNode.push(nodeIds.length);

  const shapes = new WayShapes(firstNode.toArray(), nodeIds.values.subarray(0, nodeIds.length));
  for (let at = 0, { values } = placedByWays; at < placedByWays.length; at += 3) {
    shapes.place(shapes.nodeWithId(nodeIds.values[values[at]]), values[at + 1], values[at + 2]);
  }
  await pass(
    (block) => block.nodes(),
    ({ ids, lats, lngs, tagsByIndex }) => {
      const nodes = ids.map((id) => shapes.nodeWithId(id));
      nodes.forEach((node, index) => {
        if (node !== NO_NODE) shapes.place(node, lats[index], lngs[index]);
      });
      for (const [index, tags] of tagsByIndex) {
        const tagged = { node: nodes[index], lat: lats[index], lng: lngs[index], tags };
        for (const collector of collectors) collector.takeNode?.(tagged);
      }
    },
  );
  return shapes;
}
