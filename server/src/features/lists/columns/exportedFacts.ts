import type { Spot } from "@/core/api/spots";
import { plantById } from "@/core/plants/catalogue";
import { plantMeantBy, snackTypeFor } from "@/core/plants/spotPlant";
import { SNACK_TYPES, YIELDS } from "@/core/snacks";
import { cellOf, type Row } from "../files/table";
import { columnKey, type Header } from "./columnNames";

const FIELDS = [
  "snackType",
  "plantId",
  "plantName",
  "yield",
  "yieldIsKnown",
  "seasonIsUsual",
  "groupId",
] as const;

/** What Plumward's own export says of a spot, and other lists do not. */
export type ExportedFacts = Pick<Spot, (typeof FIELDS)[number]>;

export function exportedFactsReader(header: Header): (row: Row) => ExportedFacts | undefined {
  const columns = new Map(FIELDS.map((field) => [field, header.keys.indexOf(columnKey(field))]));
  return (row) => {
    const text = (field: keyof ExportedFacts): string => cellOf(row, columns.get(field)!);
    const word = (field: keyof ExportedFacts): string => text(field).toLowerCase();
    const snackType = SNACK_TYPES.find((type) => type === word("snackType"));
    if (!snackType) return undefined;
    // Release 1.0.0 exported no plant.
    const plant =
      columns.get("plantId") === -1
        ? plantMeantBy(text("plantName"), snackType)
        : plantById(word("plantId"));
    const size = YIELDS.find((each) => each === word("yield"));
    const keepsType = !plant || plant.isPoisonous || snackType === "other";
    return {
      snackType: keepsType ? snackType : snackTypeFor(plant, snackType),
      plantId: plant?.id ?? null,
      plantName: text("plantName") || null,
      yield: size ?? "medium",
      yieldIsKnown: !!size && word("yieldIsKnown") !== "false",
      seasonIsUsual: word("seasonIsUsual") === "true",
      groupId: word("groupId") || null,
    };
  };
}
