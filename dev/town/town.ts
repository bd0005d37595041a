import { writeFile } from "node:fs/promises";
import { offsetBy, type LatLng } from "@/core/geo";
import { Dice } from "./Dice";
import { addBuildings, addCountryside, addLabels, addRiver } from "./landscape";
import { MapDraft } from "./MapDraft";
import { Parks } from "./parks";
import { encodePbf } from "./pbfWriter";
import { Site, steps, type Plot } from "./Site";
import { layStreets } from "./streets";
import { townName } from "./townNames";

/** On empty moorland, where no real town's name gets in the way. */
export const TOWN_CENTRE: LatLng = { lat: 52.28, lng: -3.72 };

export interface TownOptions {
  seed?: number;
  centre?: LatLng;
  radiusM?: number;
  /** More than one makes a country. Its first town, at `centre`, is the same as on its own. */
  townCount?: number;
  hasBuildings?: boolean;
}

/** Writes a made-up town as an `.osm.pbf` extract. The same options give the same file. */
export async function writeTown(file: string, options: TownOptions = {}): Promise<void> {
  await writeFile(file, encodePbf(draftTowns(options)));
}

export function draftTowns(options: TownOptions): MapDraft {
  const {
    seed = 1,
    centre = TOWN_CENTRE,
    radiusM = 1400,
    townCount = 1,
    hasBuildings = true,
  } = options;
  const draft = new MapDraft();
  const dice = new Dice(seed);
  const townsPerRow = Math.ceil(Math.sqrt(townCount));
  const spacingM = 4 * radiusM + 4000;
  const sites: Site[] = [];
  for (let index = 0; index < townCount; index++) {
    const [northM, eastM] = [Math.floor(index / townsPerRow), index % townsPerRow].map(
      (towns) => index && spacingM * (towns + dice.between(-0.12, 0.12)),
    );
    const site = new Site(draft, offsetBy(centre, northM, eastM), radiusM, seed + 1000 * index);
    const parks = new Parks(site);
    const frontages = layStreets(site, parks);
    addRiver(site);
    addCountryside(site);
    addLabels(site, townName(index));
    if (hasBuildings) addBuildings(site, parks, frontages);
    if (index % townsPerRow > 0) linkTowns(sites[index - 1], site, [site.reach, 0]);
    if (index >= townsPerRow) linkTowns(sites[index - townsPerRow], site, [0, site.reach]);
    sites.push(site);
  }
  return draft;
}

/** A winding road from the end of one town's main road to the opposite end of another's. */
function linkTowns(from: Site, to: Site, exit: Plot): void {
  const entry: Plot = [-exit[0], -exit[1]];
  const [start, end] = [from.positionOf(exit), to.positionOf(entry)];
  const bends = steps(1, 39).map((step) => {
    const share = step / 40;
    const swayM = 200 * Math.sin(2 * Math.PI * share) * Math.sin(Math.PI * share);
    const lat = start.lat + share * (end.lat - start.lat);
    const lng = start.lng + share * (end.lng - start.lng);
    return to.draft.node(offsetBy({ lat, lng }, swayM, swayM));
  });
  const tags = { highway: "primary", maxspeed: "60 mph", ref: `A${to.dice.roll(100, 999)}` };
  to.draft.way([from.junction(exit), ...bends, to.junction(entry)], tags);
}
