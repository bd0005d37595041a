import { bboxAround, RADIANS_PER_DEGREE, wrapLng, type LatLng } from "@/core/geo";
import { foldText } from "../../foldText";
import { BoxIndex } from "../../routing/packed/BoxIndex";
import { pointAt, UNITS_PER_DEGREE } from "../../routing/packed/points";
import { ENTRY_KINDS, KEY_ROLE, type GazetteerData, type GazetteerEntry } from "./gazetteerData";
import { forEachWithPrefix, textAt } from "./packedTexts";
import type { Reading } from "./queryReadings";

// One point of score is worth ten times the population, or a tenth of the distance.
// These two are by `KEY_ROLE`.
const WHOLE_KEY_SCORES = [1.5, 0.5, 0];
const STARTED_KEY_SCORES = [0, -2, -1];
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
      ({ area, country, codes }) => ` ${foldText(`${area ?? ""} ${country} ${codes}`)}`,
    );
  }

  /** Every place within `radiusM`, and some a little beyond. */
  around(centre: LatLng, radiusM: number): GazetteerEntry[] {
    return this.boxIndex.itemsIn(bboxAround(centre, radiusM)).map((place) => this.entryAt(place));
  }

  /** Every place that has this whole name, in any language. */
  named(foldedName: string): GazetteerEntry[] {
    const { keys, keyPlaces, keyRoles } = this.data;
    const entries: GazetteerEntry[] = [];
    forEachWithPrefix(keys, Buffer.from(foldedName), (key, isWhole) => {
      if (isWhole && keyRoles[key] !== KEY_ROLE.laterWords)
        entries.push(this.entryAt(keyPlaces[key]));
    });
    return entries;
  }

  /** The places that best fit any of the readings, best first. */
  search(readings: readonly Reading[], near: LatLng | undefined, limit: number): Match[] {
    const { keys, keyPlaces, keyRoles, sizes } = this.data;
    const remotenessOf = near ? this.remotenessFrom(near) : (): number => 0;
    let best: { place: number; score: number }[] = [];
    let scoreToBeat = -Infinity;

    for (const { nameStart, qualifiers } of readings) {
      forEachWithPrefix(keys, nameStart, (key, isWhole) => {
        const isQualified = qualifiers.length > 0;
        if (isQualified && !isWhole) return;
        const place = keyPlaces[key];
        const keyScores = isWhole && !isQualified ? WHOLE_KEY_SCORES : STARTED_KEY_SCORES;
        const scoreIfHere = sizes[place] + keyScores[keyRoles[key]];
        if (scoreIfHere <= scoreToBeat || (isQualified && !this.liesIn(place, qualifiers))) return;
        const score = scoreIfHere - remotenessOf(place);
        if (score <= scoreToBeat) return;
        if (best.some((other) => other.place === place && other.score >= score)) return;
        best = [...best.filter((other) => other.place !== place), { place, score }]
          .sort((a, b) => b.score - a.score)
          .slice(0, limit);
        if (best.length === limit) scoreToBeat = best[limit - 1].score;
      });
    }
    return best.map(({ place, score }) => ({ entry: this.entryAt(place), score }));
  }

  private liesIn(place: number, qualifiers: readonly string[]): boolean {
    const words = this.surroundingWords[this.data.surroundingsIds[place]];
    return qualifiers.every((qualifier) => words.includes(` ${qualifier}`));
  }

  /** Takes the earth as flat, which is enough for ranking and quick enough for one-letter searches. */
  private remotenessFrom({ lat, lng }: LatLng): (place: number) => number {
    const { points } = this.data;
    const eastScale = Math.cos(lat * RADIANS_PER_DEGREE);
    return (place) => {
      const north = points[2 * place] / UNITS_PER_DEGREE - lat;
      const east = wrapLng(points[2 * place + 1] / UNITS_PER_DEGREE - lng) * eastScale;
      return Math.log10(1 + Math.sqrt(north * north + east * east) / NEAR_DEGREES);
    };
  }

  private entryAt(place: number): GazetteerEntry {
    const { names, points, kinds, sizes, surroundings, surroundingsIds } = this.data;
    const { lat, lng } = pointAt(points, place);
    return {
      name: textAt(names, place),
      kind: ENTRY_KINDS[kinds[place]],
      population: 10 ** sizes[place],
      surroundings: surroundings[surroundingsIds[place]],
      lat,
      lng,
    };
  }
}
