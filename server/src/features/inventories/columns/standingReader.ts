import { foldText } from "@/core/foldText";
import { cellOf, type Row } from "../files/table";
import type { Header } from "./columnNames";

const GONE =
  /\b(dead(?! (wood|branch|limb|top))|stumps?|removed|felled|retired|vacant|missing|shaft|snag|planting site|proposed|tot$|abgestorben|gefae?llt|gerodet|entfernt|(baum)?stumpf|stubben|torso|morte?$|abattue?|souche|supprime|dood$|gekapt|geveld|stobbe|muert[oa]|tocon|talado|morto|abbattuto|ceppaia)\b/;
/** "Bois mort" is dead wood in a living tree. */
const STILL_THERE = /\b(bois|not|nicht|non) \w+/g;
const NO = /^(n|no|nein|non|nee|f|false|falsch|faux|0+( 0+)*)?$/;
const PRIVATE = /^(private?|privee?|privad[oa]|privato|particulier)\b/;
const GROUP = /^(groupe?|gruppe|grupo)\b/;

export function saysGone(text: string): boolean {
  return GONE.test(foldText(text).replace(STILL_THERE, ""));
}

/** What, if anything, a row says against going to pick from its tree. */
export function standingReader(
  header: Header,
): (row: Row) => "gone" | "private" | "unshared" | undefined {
  const [status, removal, owner, audience] = (
    ["status", "removal", "owner", "audience"] as const
  ).map((kind) => header.columnsOf(kind));
  return (row) => {
    const audiences = audience.map((column) => foldText(cellOf(row, column)));
    if (audiences.some((text) => PRIVATE.test(text) || GROUP.test(text))) return "unshared";
    if (status.some((column) => saysGone(cellOf(row, column)))) return "gone";
    if (removal.some((column) => !NO.test(foldText(cellOf(row, column))))) return "gone";
    return owner.some((column) => PRIVATE.test(foldText(cellOf(row, column))))
      ? "private"
      : undefined;
  };
}
