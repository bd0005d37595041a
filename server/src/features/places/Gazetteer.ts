import { foldedSpellings } from "@/core/foldText";
import { bboxAround, RADIANS_PER_DEGREE, wrapLng, type LatLng } from "@/core/geo";
import { BoxIndex } from "../../routing/packed/BoxIndex";
import { pointAt, UNITS_PER_DEGREE } from "../../routing/packed/points";
import { ENTRY_KINDS, KEY_ROLE, type GazetteerData, type GazetteerEntry } from "./gazetteerData";
import { byteLengthAt, rangeWithPrefix, textAt } from "./packedTexts";
import type { Reading } from "./queryReadings";

// A place scores its population, divided by its distance and multiplied by one of these, which
// are listed by `KEY_ROLE`.
const WHOLE_KEY_WEIGHTS = [30, 3, 1];
const STARTED_KEY_WEIGHTS = [1, 0.01, 0.1];
/** About 2 km. Differences in distance well below it count for little. */
const NEAR_DEGREES = 0.02;

export interface Match {
  entry: GazetteerEntry;
  score: number;
}

/** Named places, found by the start of a name or by position. */
export class Gazetteer {
  private readonly boxIndex: BoxIndex;
  /** Folded, with a space before each word. */
  private readonly surroundingWords: string[];

  constructor(private readonly data: GazetteerData) {
    // The copy is aligned as the index needs, which a view into a file's bytes may not be.
    this.boxIndex = new BoxIndex(data.boxIndex.slice());
    this.surroundingWords = data.surroundings.map(
      ({ area, country, codes }) =>
        ` ${foldedSpellings(`${area ?? ""} ${country} ${codes}`).join(" ")}`,
    );
  }

  /** Every place within `radiusM`, and some a little beyond. */
  around(centre: LatLng, radiusM: number): GazetteerEntry[] {
    return this.boxIndex.itemsIn(bboxAround(centre, radiusM)).map((place) => this.entryAt(place));
  }

  /** Every place that has this whole name, in any language. */
  named(foldedName: string): GazetteerEntry[] {
    const { keys, keyPlaces, keyRoles } = this.data;
    const name = Buffer.from(foldedName);
    const [first, end] = rangeWithPrefix(keys, name);
    const entries: GazetteerEntry[] = [];
    for (let key = first; key < end && byteLengthAt(keys, key) === name.length; key++) {
      if (keyRoles[key] !== KEY_ROLE.laterWords) entries.push(this.entryAt(keyPlaces[key]));
    }
    return entries;
  }

  /** The places that best fit any of the readings, best first. */
  search(readings: readonly Reading[], near: LatLng | undefined, limit: number): Match[] {
    const { keys, keyPlaces, keyRoles, populations } = this.data;
    const remotenessOf = this.remotenessFrom(near);
    let best: { place: number; score: number }[] = [];
    let scoreToBeat = 0;

    function keep(place: number, score: number): void {
      if (best.some((other) => other.place === place && other.score >= score)) return;
      best = [...best.filter((other) => other.place !== place), { place, score }]
        .sort((a, b) => b.score - a.score)
        .slice(0, limit);
      if (best.length === limit) scoreToBeat = best[limit - 1].score;
    }

    for (const { nameStart, qualifiers } of readings) {
      const isQualified = qualifiers.length > 0;
      const [first, end] = rangeWithPrefix(keys, nameStart);
      for (let key = first; key < end; key++) {
        const isWhole = byteLengthAt(keys, key) === nameStart.length;
        if (isQualified && !isWhole) break;
        const place = keyPlaces[key];
        const weights = isWhole && !isQualified ? WHOLE_KEY_WEIGHTS : STARTED_KEY_WEIGHTS;
        const scoreIfHere = populations[place] * weights[keyRoles[key]];
        if (scoreIfHere <= scoreToBeat || (isQualified && !this.liesIn(place, qualifiers)))
          continue;
        const score = scoreIfHere / remotenessOf(place);
        if (score > scoreToBeat) keep(place, score);
      }
    }
    return best.map(({ place, score }) => ({ entry: this.entryAt(place), score }));
  }

  private liesIn(place: number, qualifiers: readonly string[]): boolean {
    const words = this.surroundingWords[this.data.surroundingsIds[place]];
    return qualifiers.every((qualifier) => words.includes(` ${qualifier}`));
  }

  /** Takes the earth as flat, which is enough for ranking and quick enough for one-letter searches. */
  private remotenessFrom(near: LatLng | undefined): (place: number) => number {
    const { points } = this.data;
    const eastScale = Math.cos((near?.lat ?? 0) * RADIANS_PER_DEGREE);
    return (place) => {
      if (!near) return 1;
      const north = points[2 * place] / UNITS_PER_DEGREE - near.lat;
      const east = wrapLng(points[2 * place + 1] / UNITS_PER_DEGREE - near.lng) * eastScale;
      return 1 + Math.sqrt(north * north + east * east) / NEAR_DEGREES;
    };
  }

  private entryAt(place: number): GazetteerEntry {
    const { names, points, kinds, populations, surroundings, surroundingsIds } = this.data;
    const { lat, lng } = pointAt(points, place);
    return {
      name: textAt(names, place),
      kind: ENTRY_KINDS[kinds[place]],
      population: populations[place],
      surroundings: surroundings[surroundingsIds[place]],
      lat,
      lng,
    };
  }
}
