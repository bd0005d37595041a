import type { Correction } from "@/core/api/corrections";
import type { SpotFacts } from "@/core/corrections";
import { formatCoordinates } from "@/core/geo";
import { t, type Words } from "@/core/i18n";
import { accessLabel } from "@/core/pickingAccess";
import { namesPoisonousPlant, plantOfSpot, shownPlantName } from "@/core/plants/spotPlant";
import { formatSeason } from "@/core/seasons";
import { markedIfPoisonous, snackLabel } from "@/core/snacks";

function plantWords(facts: SpotFacts): string {
  const name = shownPlantName(facts) ?? t("Not named");
  const marked = markedIfPoisonous(name, { isPoisonous: namesPoisonousPlant(facts) });
  return [marked, plantOfSpot(facts)?.botanicalName].filter(Boolean).join("\n");
}

const LINES: [label: Words, words: (facts: SpotFacts) => string][] = [
  [() => t("Position"), formatCoordinates],
  [() => t("Snack type"), ({ snackType }) => snackLabel(snackType)],
  [() => t("Plant"), plantWords],
  [() => t("Season"), ({ seasonMonths }) => formatSeason(seasonMonths)],
  [() => t("Right to pick"), ({ access }) => accessLabel(access)],
];

/** What a correction would change about its spot as that is now. */
export function compareCorrection({
  spot,
  changes,
}: Correction): { label: string; old: string; proposed: string }[] {
  return LINES.map(([label, words]) => ({
    label: label(),
    old: words(spot),
    proposed: words({ ...spot, ...changes }),
  })).filter(({ old, proposed }) => old !== proposed);
}
