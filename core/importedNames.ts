import type { Spot } from "./api/spots";
import { plantById } from "./plants/catalogue";
import { SNACK_TYPES } from "./snacks";

// A member answers for a name that an import did not know with a plant's id, a snack type or this.
export const LEAVE_OUT = "skip";

export function answeredPlant(answer?: string): Pick<Spot, "snackType" | "plantId"> | undefined {
  const plant = plantById(answer);
  const snackType = plant?.snackType ?? SNACK_TYPES.find((type) => type === answer);
  return snackType && { snackType, plantId: plant?.id ?? null };
}

export function isNameAnswer(answer?: string): boolean {
  return answer === LEAVE_OUT || !!answeredPlant(answer);
}

/** By the place of each name among an import's unknown ones. */
export type NameAnswers = Partial<Record<number, string>>;

/** The spots as they will be imported. Each keeps its own words as its name. */
export function withAnswers<Listed extends { unknownName: number | null }>(
  spots: Listed[],
  answers: NameAnswers,
): Listed[] {
  return spots.flatMap((spot) => {
    const answer = answers[spot.unknownName ?? -1];
    return answer === LEAVE_OUT ? [] : { ...spot, ...answeredPlant(answer) };
  });
}
