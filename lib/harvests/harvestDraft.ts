import { getLocales } from "expo-localization";
import type { DefaultValues } from "react-hook-form";
import { z } from "zod";
import { dateField, newHarvestSchema, quantityField } from "@/core/api/harvests";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { readQuantity } from "@/core/quantities";
import { spotTitle } from "@/core/snacks";
import { newClientId } from "../clientId";
import { today } from "../format/calendar";
import type { ShownHarvest } from "./shownHarvests";

function deviceDecimalMark(): string {
  return getLocales()[0]?.decimalSeparator === "," ? "," : ".";
}

const typedQuantity = z
  .string()
  .transform((text, context) => {
    const read = readQuantity(text, deviceDecimalMark());
    if ("quantity" in read) return read.quantity;
    context.addIssue(read.problem);
    return z.NEVER;
  })
  .pipe(quantityField);

export const harvestDraftSchema = newHarvestSchema.extend({
  quantity: typedQuantity,
  // A browser's date field reads a typed 27 as the year 0027.
  date: dateField.refine((date) => !date.startsWith("0"), {
    error: () => t("Write the year in full, such as 2027."),
  }),
  spotTitle: z.string().nullable(),
});

export type HarvestDraft = z.input<typeof harvestDraftSchema>;
export type CheckedHarvest = z.output<typeof harvestDraftSchema>;

export function newHarvestDraft(
  spot: Spot | undefined,
  date: string | undefined,
): DefaultValues<HarvestDraft> {
  return {
    id: newClientId(),
    snackType: spot?.snackType,
    quantity: "",
    unit: "g",
    date: dateField.safeParse(date).data ?? today(),
    spotId: spot?.id ?? null,
    spotTitle: spot ? spotTitle(spot) : null,
    note: "",
  };
}

export function draftOfHarvest({
  id,
  snackType,
  quantity,
  unit,
  date,
  spotId,
  spotTitle,
  note,
}: ShownHarvest): HarvestDraft {
  const typed = String(quantity).replace(".", deviceDecimalMark());
  return { id, snackType, quantity: typed, unit, date, spotId, spotTitle, note: note ?? "" };
}
