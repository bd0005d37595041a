import type { Spot } from "./api/spots";
import { t } from "./i18n";

/** What a correction can be about, and the fields of a spot that say it. */
export const CORRECTABLE = {
  position: ["lat", "lng"],
  plant: ["snackType", "plantId", "plantName"],
  seasonMonths: ["seasonMonths"],
  access: ["access"],
} as const;

export type CorrectedPart = keyof typeof CORRECTABLE;
export type SpotFacts = Pick<Spot, (typeof CORRECTABLE)[CorrectedPart][number]>;

/** Admins decide for an author who has let a correction wait this long. */
export const AUTHOR_DECIDES_FOR_DAYS = 14;

const PARTS = Object.keys(CORRECTABLE) as CorrectedPart[];

function comparable(value: SpotFacts[keyof SpotFacts]): unknown {
  return Array.isArray(value) ? [...new Set(value)].sort().join() : value;
}

/** Those of the proposed fields that differ from the spot's. A position stays whole. */
export function differingFacts(spot: SpotFacts, proposed: Partial<SpotFacts>): Partial<SpotFacts> {
  const differs = (field: keyof SpotFacts): boolean =>
    proposed[field] !== undefined && comparable(proposed[field]) !== comparable(spot[field]);
  const fields = PARTS.flatMap((part): readonly (keyof SpotFacts)[] =>
    part === "position" && CORRECTABLE.position.some(differs)
      ? CORRECTABLE.position
      : CORRECTABLE[part].filter(differs),
  );
  return Object.fromEntries(fields.map((field) => [field, proposed[field]]));
}

export function partsOf(changes: Partial<SpotFacts>): CorrectedPart[] {
  return PARTS.filter((part) => CORRECTABLE[part].some((field) => changes[field] !== undefined));
}

export function nothingChangedMessage(): string {
  return t("Change the position, the plant, the months or the right to pick.");
}
