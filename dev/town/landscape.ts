import type { Parks } from "./parks";
import { SOUTH_BANK, steps, towards, type Site, type Plot } from "./Site";
import { isOverRiver, middleOf, type Frontage } from "./streets";

export function addRiver(site: Site): void {
  const along = steps(-site.reach, site.reach, 0.5);
  const bank = (side: number): Plot[] =>
    along.map((x) => [x, SOUTH_BANK + 0.5 + side * (0.3 + 0.05 * Math.sin(x * 0.9 + side))]);
  site.line(bank(0), { waterway: "river", name: "River Perry" });
  site.area([...bank(-1), ...bank(1).reverse()], { natural: "water", water: "river" });
  site.road(
    [
      [3, SOUTH_BANK],
      [3, SOUTH_BANK + 1],
    ],
    { highway: "path", ford: "stepping_stones" },
  );
}

/** Woods, orchards and meadows in a ring around the town. */
export function addCountryside(site: Site): void {
  const { dice, nameFor } = site;
  for (const angle of steps(0, 2 * Math.PI - 3 / site.radius, 4.5 / (site.radius + 3))) {
    const outwards: Plot = [Math.cos(angle), Math.sin(angle)];
    const size = dice.between(1.4, 2.2);
    const middle = towards(
      [0, 0],
      outwards,
      1 / site.remoteness(outwards) + 1.5 * size + dice.between(0, 1.5),
    );
    const clearance = Math.min(...[...middle, middle[1] - SOUTH_BANK - 0.5].map(Math.abs));
    if (clearance < 1.4 * size) continue;
    const uses = [
      { natural: "wood", name: nameFor("wood") },
      { landuse: "orchard", name: nameFor("orchard") },
      { landuse: "meadow" },
    ];
    site.area(site.blob(middle, size), dice.pick(uses));
  }
}

export function addLabels(site: Site, townName: string): void {
  site.node([0.5, 0.5], { place: "town", name: townName });
  const out = 0.5 * site.radius;
  for (const x of [-out, out]) {
    for (const y of [-out, out])
      site.node([x, y], { place: "suburb", name: site.nameFor("suburb") });
  }
}

/** Houses on both sides of each street, thinning out towards the edge of town. */
export function addBuildings(site: Site, parks: Parks, frontages: Frontage[]): void {
  const { dice } = site;
  for (const frontage of frontages) {
    const [[x, y], [toX]] = frontage;
    const at = (along: number, out: number): Plot =>
      toX > x ? [x + along, y + out] : [x + out, y + along];
    const density = 1.15 - 0.8 * site.remoteness(middleOf(frontage)) ** 2;
    for (const side of [-1, 1]) {
      // Corners go to the streets that run east, so that no two houses overlap.
      for (const along of toX > x ? [0.2, 0.4, 0.6, 0.8] : [0.4, 0.6]) {
        const door = at(along, side * 0.1);
        if (!dice.chance(density) || isOverRiver(door) || parks.depthOf(door) > 0) continue;
        const half = dice.between(0.055, 0.095);
        const [front, back] = [side * dice.between(0.1, 0.12), side * dice.between(0.21, 0.29)];
        const corners = [
          at(along - half, front),
          at(along + half, front),
          at(along + half, back),
          at(along - half, back),
        ];
        site.area(corners, { building: "yes" });
      }
    }
  }
}
