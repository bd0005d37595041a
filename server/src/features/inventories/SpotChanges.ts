import { plantById } from "@/core/plants/catalogue";
import type { TreeMarks } from "./inventoryTrees";
import { Tallies } from "./Tallies";

const CHANGES = {
  added: "new",
  returned: "back on the map",
  moved: "moved",
  changed: "changed in name, months or access",
  struck: "removed, as felled, private or not for picking",
  displaced: "removed, as another plant has taken its place",
  dropped: "removed, as missing from the file",
  missing: "missing from the file, and kept without --replace",
  deleted: "deleted by an admin, and left so",
  elsewhere: "already there under another credit",
  unchanged: "unchanged",
};

type Change = keyof typeof CHANGES;

function describe({ plantId, snackType, lat, lng }: TreeMarks): string {
  return `${plantById(plantId)?.botanicalName ?? snackType} at ${lat.toFixed(5)} ${lng.toFixed(5)}`;
}

/** What an import does to the map. */
export class SpotChanges extends Tallies<Change> {
  constructor(readonly isDryRun: boolean) {
    super();
  }

  note(change: Change, trees: TreeMarks[]): void {
    for (const tree of trees) this.add(change, () => describe(tree));
  }

  /** None for a first import, whose heading says it all. */
  lines(): string[] {
    const changes = (Object.keys(CHANGES) as Change[]).filter((change) => this.has(change));
    if (changes.every((change) => change === "added")) return [];
    return [
      "Compared with the map:",
      ...changes.map((change) => this.describe(change, CHANGES[change])),
    ];
  }
}
