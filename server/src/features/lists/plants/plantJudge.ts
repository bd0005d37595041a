import { foldText } from "@/core/foldText";
import type { Plant } from "@/core/plants/catalogue";
import type { PlantNames } from "../columns/nameReader";
import { saysGone } from "../columns/standingReader";
import { remembered } from "../remembered";
import { formatBotanicalName, parseBotanicalName } from "./botanicalName";
import { judgePlant, listedPlant, type PlantChoice, type PlantVerdict } from "./plantVerdict";

export interface JudgedPlant {
  verdict: PlantVerdict;
  /** The catalogue's plant of that botanical name, whatever the verdict. */
  listed: Plant | undefined;
  /** The name itself says so, as in "Malus stump". */
  isGone: boolean;
  botanicalName: string;
  /** The botanical name, whatever its spelling. Spots' ids rest on it, so it must never change. */
  key: string;
}

type Names = Omit<PlantNames, "label">;

function judge(
  { botanical, cultivar, common }: Names,
  choice: PlantChoice,
): JudgedPlant | undefined {
  const name = parseBotanicalName(botanical);
  if (name.words.length === 0) return undefined;
  name.cultivar ||= parseBotanicalName(`'${cultivar}`).cultivar;
  return {
    verdict: judgePlant(name, [cultivar, ...common], choice),
    listed: listedPlant(name),
    isGone: [botanical, ...common].some(saysGone),
    botanicalName: formatBotanicalName(name),
    key: foldText(`${name.words.join(" ")} ${name.cultivar}`),
  };
}

/** Undefined means no botanical name. */
export function plantJudge(
  choice: PlantChoice = "crops",
): (names: Names) => JudgedPlant | undefined {
  return remembered(
    (names: Names) => judge(names, choice),
    ({ botanical, cultivar, common }) => [botanical, cultivar, ...common].join("\0"),
  );
}
