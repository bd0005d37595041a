import { writeFile } from "node:fs/promises";
import { Dice } from "./town/Dice";

const NAMES = [
  "Malus domestica 'Boskoop',Apple",
  "Pyrus communis,Pear",
  "Prunus avium,Wild cherry",
  "Prunus cerasifera 'Nigra',Cherry plum",
  "Juglans regia,Walnut",
  "Corylus colurna,Turkish hazel",
  "Sorbus aucuparia,Rowan",
  "Sambucus nigra,Elder",
];
const ROWS_PER_CITY = 20_000;

/** A CSV inventory in which every row is an edible tree. The same count gives the same trees. */
export function writeInventory(file: string, rowCount: number, shiftDegrees = 0): Promise<void> {
  const dice = new Dice(1);
  function* cities(): Iterable<string> {
    yield "tree_id,scientific_name,common_name,street,height_m,status,latitude,longitude\n";
    for (let first = 0; first < rowCount; first += ROWS_PER_CITY) {
      const centre = [dice.between(40, 55), dice.between(-5, 25)];
      yield Array.from({ length: Math.min(ROWS_PER_CITY, rowCount - first) }, (_, row) => {
        const position = centre.map((degrees) =>
          (degrees + shiftDegrees + dice.between(-0.05, 0.05)).toFixed(7),
        );
        return `${first + row},${dice.pick(NAMES)},Kiln Lane,${dice.roll(2, 20)},Alive,${position}\n`;
      }).join("");
    }
  }
  return writeFile(file, cities());
}
