export const SNACK_TYPES = [
  "apple",
  "pear",
  "plum",
  "cherry",
  "fig",
  "blackberry",
  "raspberry",
  "blueberry",
  "mulberry",
  "elderberry",
  "nut",
  "herb",
  "mushroom",
  "other",
] as const;
export type SnackType = (typeof SNACK_TYPES)[number];

export const YIELDS = ["small", "medium", "large"] as const;
export type Yield = (typeof YIELDS)[number];

export const YIELD_LABELS: Record<Yield, string> = {
  small: "Small",
  medium: "Medium",
  large: "Large",
};

export function snackLabel(snackType: SnackType): string {
  return snackType[0].toUpperCase() + snackType.slice(1);
}

export function spotTitle(spot: { snackType: SnackType; plantName?: string | null }): string {
  return spot.plantName || snackLabel(spot.snackType);
}

export function safetyAdvice(snackType: SnackType): string {
  return snackType === "mushroom"
    ? "Look-alike mushrooms can kill. Eat none that an expert has not identified in person, and check your right to pick."
    : "Identify the plant and check your right to pick.";
}
