import type { Dice } from "./Dice";

const words = (text: string): string[] => text.trim().split(/\s+/);

const STEMS = words(`
  Abbey Acorn Alder Almond Anvil Aspen Badger Baker Barley Beacon Beech Bell Birch Bramble Brewery
  Brook Candle Castle Cedar Chapel Cherry Chestnut Church Cider Clover Cobbler Cooper Corn Damson
  Dove Draper Elder Elm Fern Ferry Finch Forge Fox Garden Glover Granary Harvest Hawthorn Hazel
  Heather Heron Holly Honey Hop Ivy Juniper Kiln Lantern Lark Laurel Linden Malt Maple Mason Meadow
  Medlar Mill Mulberry Nettle Oak Osier Otter Pear Pippin Plough Poplar Potter Priory Quarry
  Quince Robin Rose Rowan Russet Saddler Sage School Sloe Sorrel Spring Swan Tanner Thistle Thyme
  Vine Walnut Weaver Well Willow Wren Yew
`);

const ENDINGS = {
  street: words("Street Street Lane Road Row Way Terrace Close Crescent Hill"),
  mainRoad: words("Road Avenue"),
  bridge: words("Bridge"),
  park: words("Park Gardens Green Common"),
  wood: words("Wood Copse"),
  orchard: words("Orchard"),
  suburb: words("End Fields Heath"),
};
const TOWN_ENDINGS = words("bury wick stow ham bridge");
const TRIES = 20;

const TOWN_NAME = "Damsonford";

/** The first town is always `TOWN_NAME`. */
export function townName(index: number): string {
  if (index === 0) return TOWN_NAME;
  return STEMS[(index * 37) % STEMS.length] + TOWN_ENDINGS[index % TOWN_ENDINGS.length];
}

export type Namer = (kind: keyof typeof ENDINGS) => string;

/** Makes names, repeating one only in a town that has used nearly all. */
export function createNamer(dice: Dice): Namer {
  const used = new Set<string>();
  return (kind) => {
    const draw = (): string => `${dice.pick(STEMS)} ${dice.pick(ENDINGS[kind])}`;
    let name = draw();
    for (let tries = 0; tries < TRIES && used.has(name); tries++) name = draw();
    used.add(name);
    return name;
  };
}
