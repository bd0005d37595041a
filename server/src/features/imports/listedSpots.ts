import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportSkipReason,
  type PreviewSpot,
} from "@/core/api/imports";
import { DESCRIPTION_LENGTH, MAX_PLANT_NAME_LENGTH, type Spot } from "@/core/api/spots";
import { foldText } from "@/core/foldText";
import { t } from "@/core/i18n";
import { plantById } from "@/core/plants/catalogue";
import { seasonAtLatitude } from "@/core/seasons";
import { textLength } from "@/core/text";
import type { ExportedFacts } from "../lists/columns/exportedFacts";
import { openTable, START_BYTES, type ListLimits } from "../lists/files/openTable";
import type { Row } from "../lists/files/table";
import { readRows, refuseManyRows, type RowReader } from "../lists/listRows";
import { plantJudge, type JudgedPlant } from "../lists/plants/plantJudge";

/** One plant of one row of a member's file. */
export interface ListedSpot
  extends PreviewSpot, ExportedFacts, Pick<Spot, "description" | "access" | "seasonMonths"> {
  /** The file's own id for it, which in Plumward's export is the spot's. */
  ref: string | null;
  isNoteShortened: boolean;
  isSeasonUnread: boolean;
}

export interface MemberList {
  spots: ListedSpot[];
  skipped: Partial<Record<ImportSkipReason, number>>;
  unknownNames: string[];
}

const LIMITS: ListLimits = {
  rows: MAX_IMPORT_ROWS,
  unpackedMegabytes: 25,
  xmlMegabytes: MAX_IMPORT_MEGABYTES,
};
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

function storable(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(UNPRINTABLE, "").trim().normalize("NFC");
}

function shortened(text: string, max: number): string {
  const letters = Array.from(text.slice(0, 2 * max + 2));
  return letters.length > max ? `${letters.slice(0, max - 1).join("")}…` : text;
}

/** A description has a least length, which a note need not have. */
function descriptionOf(note: string): string {
  if (!note) return t("Imported from a list.");
  return textLength(note) < DESCRIPTION_LENGTH.min
    ? t("{note} (imported from a list)", { note })
    : shortened(note, DESCRIPTION_LENGTH.max);
}

/** A member may keep any plant, a poisonous one too. One whose names disagree about that is unknown. */
function plantOf(judged: JudgedPlant | undefined): Pick<Spot, "snackType" | "plantId"> {
  const { verdict, listed } = judged ?? {};
  const isInDoubt =
    verdict === "poisonous"
      ? !listed?.isPoisonous
      : verdict === "ornamental" && listed?.id === "prunus";
  const plant = typeof verdict === "object" ? verdict : isInDoubt ? undefined : listed;
  return { snackType: plant?.snackType ?? "other", plantId: plant?.id ?? null };
}

class ListCollector {
  readonly list: MemberList = { spots: [], skipped: {}, unknownNames: [] };
  private readonly judge = plantJudge("all edible");
  private readonly unknownPlaces = new Map<string, number>();

  take(row: Row, read: RowReader): void {
    const flaw = read.flaw(row);
    const position = read.position(row);
    if (flaw || !position) return this.skip(flaw ?? "no_position");
    const { objection, widestAudience, access } = read.standing(row);
    if (objection === "gone") return this.skip("gone");

    const exported = read.exportedFacts(row);
    const months = read.ripeMonths(row);
    const add = (facts: ExportedFacts, seasonMonths: number[], titles: string[] = []): void => {
      const note = storable([...new Set([...titles, ...read.notes(row)])].join("\n"));
      const name = shortened(
        storable(facts.plantName ?? "").replace(/\s+/g, " "),
        MAX_PLANT_NAME_LENGTH,
      );
      const count = this.list.spots.push({
        ...position,
        ...facts,
        plantName: name || null,
        unknownName: name && !facts.plantId && !exported ? this.placeOfUnknown(name) : null,
        description: descriptionOf(note),
        isNoteShortened: textLength(note) > DESCRIPTION_LENGTH.max,
        seasonMonths,
        isSeasonUnread: !months,
        access,
        widestAudience: objection ? "private" : widestAudience,
        ref: read.ref(row),
      });
      refuseManyRows(count, LIMITS.rows);
    };
    if (exported) return add(exported, months ?? []);

    const { plants, titles } = read.names(row);
    for (const names of plants) {
      const judged = this.judge(names);
      if (judged?.isGone) {
        this.skip("gone");
        continue;
      }
      const plant = plantOf(judged);
      const northern = months?.length ? [] : (plantById(plant.plantId)?.northernMonths ?? []);
      const usual = seasonAtLatitude(northern, position.lat);
      const { label, cultivar } = names;
      const fitsAsName = textLength(label) <= MAX_PLANT_NAME_LENGTH;
      add(
        {
          ...plant,
          plantName: label,
          yield: "medium",
          yieldIsKnown: false,
          seasonIsUsual: usual.length > 0,
          groupId: null,
        },
        [...(months ?? []), ...usual],
        [label, cultivar, ...titles].filter((title) => title && (title !== label || !fitsAsName)),
      );
    }
  }

  private skip(reason: ImportSkipReason): void {
    this.list.skipped[reason] = (this.list.skipped[reason] ?? 0) + 1;
  }

  private placeOfUnknown(name: string): number {
    const key = foldText(name) || name;
    const place = this.unknownPlaces.get(key) ?? this.list.unknownNames.push(name) - 1;
    this.unknownPlaces.set(key, place);
    return place;
  }
}

export async function readMemberList(file: Buffer): Promise<MemberList> {
  const start = file.subarray(0, START_BYTES);
  const table = await openTable({ size: file.length, start, bytes: [file] }, LIMITS);
  const collector = new ListCollector();
  for await (const { rows, read } of readRows(table, LIMITS.rows)) {
    for (const row of rows) collector.take(row, read);
  }
  return collector.list;
}
