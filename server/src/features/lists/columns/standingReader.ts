import type { Visibility } from "@/core/api/spots";
import { foldText } from "@/core/foldText";
import type { PickingAccess } from "@/core/pickingAccess";
import { cellsOf, type Row } from "../files/table";
import { rememberedByCells } from "../remembered";
import type { Header } from "./columnNames";

/** What a row says about going to pick there, and about who may know of it. */
export interface Standing {
  objection: "gone" | "private" | "forbidden" | undefined;
  widestAudience: Visibility;
  access: PickingAccess;
}

const KINDS = ["status", "removal", "owner", "access", "picking", "audience", "secrecy"] as const;
/** The folded values in each kind of column. */
type Marks = Record<(typeof KINDS)[number], string[]>;

const GONE =
  /\b(dead(?! (wood|branch|limb|top|nettle))|stumps?|removed|felled|cut down|gone$|retired|vacant|missing|shaft|snag|planting site|proposed|tot$|abgestorben|gefae?llt|gerodet|entfernt|entnommen|(baum)?stumpf|stubben|torso|morte?$|abattue?|souche|supprime|dood$|gekapt|geveld|stobbe|(?<!ortiga )muert[oa]|tocon|talad[oa]|abatid[oa]|morto|abbattuto|ceppaia)\b/;
/** "Bois mort" is dead wood in a living tree. */
const STILL_THERE = /\b(bois|not|nicht|non) \w+/g;
const NO = /^(n|no|nein|non|nao|nee|f|false|falsch|faux|falso|0+( 0+)*)$/;
export const YES = /^(y|yes|j|ja|oui|si|sim|x|t|true|wahr|vrai|verdadei?ro|1( 0)?)$/;
/** What databases put in a date that has not come. */
const NO_DATE = /\b(1899|1900|9999)\b/;
const PUBLIC =
  /^(public[oa]?|publique|oe?ffentlich\w*|openbaar|pubblic[oa]|open|every\w+|alle?|visible|sichtbar|frei)\b|^yes .*\bpublic\b/;
const PRIVATE =
  /^(privat\w*|privee?|privad[oa]|particulier)\b|^(not|nicht|non|nao|no) (publi|oe?ffentlich)/;
const GROUP = /^(groupe?|gruppe|grupo|members?|mitglieder|club|verein)\b/;
const OVERHANGING = /overhang|ue?berhae?ng|debord|surplomb|sobresal/;
const FORBIDDEN =
  /\b(forbidden|prohibited|verboten|interdite?|proh?ibid[oa]|contaminated|no (access|picking|permission|entry)|kein zu\w+|(not|dont) (for )?(pick|harvest|allow|permit|edible|access)\w*|nicht (ernten|pflue?cken|erlaubt|essbar|zugae?nglich)|(non|no|nao) (autori|permit)\w+)\b/;
const ASK =
  /\b(ask|(nach|an)?fragen?|absprache|demander?|preguntar|perguntar|required|needed)\b|^permit$/;
const PERMITTED =
  /\b(permitted|permissive|permission|permits|by owner|erlaubt|autorisee?|permitido)\b/;

export function saysGone(text: string): boolean {
  return GONE.test(foldText(text).replace(STILL_THERE, ""));
}

/** A mark that is not understood keeps the row private. */
function widestAudience({ audience, secrecy }: Marks): Visibility {
  const limits = [
    ...audience.filter((mark) => !YES.test(mark)),
    ...secrecy.filter((mark) => !NO.test(mark)),
  ].filter((mark) => !PUBLIC.test(mark));
  if (limits.length === 0) return "public";
  return limits.every((mark) => GROUP.test(mark)) ? "group" : "private";
}

function objectionOf({ status, removal, owner, access, picking }: Marks): Standing["objection"] {
  if (status.some(saysGone) || removal.some((mark) => !NO.test(mark) && !NO_DATE.test(mark)))
    return "gone";
  const all = [...status, ...owner, ...access, ...picking];
  if (
    [...access, ...picking].some((mark) => NO.test(mark)) ||
    all.some((mark) => FORBIDDEN.test(mark))
  )
    return "forbidden";
  const isPrivate = all.some((mark) => PRIVATE.test(mark) || mark === "customers");
  return isPrivate && !OVERHANGING.test(all.join()) ? "private" : undefined;
}

function accessOf({ owner, access, picking }: Marks): PickingAccess {
  const says = (words: RegExp): boolean => [...access, ...picking].some((mark) => words.test(mark));
  if (says(OVERHANGING) || OVERHANGING.test(owner.join())) return "overhanging";
  if (says(ASK)) return "ask";
  if (says(PERMITTED)) return "permitted";
  return access.some((mark) => PUBLIC.test(mark) || mark === "yes") ? "public" : "unknown";
}

export function standingReader(header: Header): (row: Row) => Standing {
  const columns = KINDS.map((kind) => header.columnsOf(kind));
  return rememberedByCells(columns.flat(), (row): Standing => {
    const marks = Object.fromEntries(
      KINDS.map((kind, at) => [kind, cellsOf(row, columns[at]).map(foldText)]),
    ) as Marks;
    const objection = objectionOf(marks);
    return {
      objection,
      widestAudience: widestAudience(marks),
      access: objection ? "ask" : accessOf(marks),
    };
  });
}
