import { foldText } from "@/core/foldText";
import type { PlantNames } from "./columns/nameReader";
import { saysGone } from "./columns/standingReader";
import { formatBotanicalName, parseBotanicalName } from "./plants/botanicalName";
import { judgePlant, type PlantVerdict } from "./plants/plantVerdict";

export interface JudgedPlant {
  verdict: PlantVerdict | "gone";
  botanicalName: string;
  /** The botanical name, whatever its spelling. Spots' ids rest on it, so it must never change. */
  key: string;
}

const MAX_REMEMBERED = 20_000;

function judge({ botanical, cultivar, common }: PlantNames): JudgedPlant | undefined {
  const name = parseBotanicalName(botanical);
  if (name.words.length === 0) return undefined;
  name.cultivar ||= parseBotanicalName(`'${cultivar}`).cultivar;
  const isGone = saysGone(botanical) || saysGone(common);
  return {
    verdict: isGone ? "gone" : judgePlant(name, `${cultivar} ${common}`),
    botanicalName: formatBotanicalName(name),
    key: foldText(`${name.words.join(" ")} ${name.cultivar}`),
  };
}

/** Judges each name once, since an inventory repeats a few hundred. Undefined means no name. */
export function plantJudge(): (names: PlantNames) => JudgedPlant | undefined {
  const judged = new Map<string, JudgedPlant | undefined>();
  return (names) => {
    const text = `${names.botanical}\0${names.cultivar}\0${names.common}`;
    if (judged.size > MAX_REMEMBERED) judged.clear();
    if (!judged.has(text)) judged.set(text, judge(names));
    return judged.get(text);
  };
}
