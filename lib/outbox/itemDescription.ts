import { t } from "@/core/i18n";
import { snackLabel, spotTitle } from "@/core/snacks";
import { formatQuantity } from "../format/quantity";
import { formatDay } from "../harvests/calendar";
import type { OutboxItem } from "./outboxItem";

export function describeItem(item: OutboxItem): { title: string; detail: string } {
  switch (item.kind) {
    case "spot":
      return {
        title: t("{spot} spot", { spot: spotTitle(item.body) }),
        detail: item.body.description,
      };
    case "photo":
      return {
        title: t("Photo"),
        detail: t("For the {spotTitle} spot", { spotTitle: item.spotTitle }),
      };
    case "rating":
      return {
        title: t("Rating of {count, plural, one {# star} other {# stars}}", {
          count: item.body.stars,
        }),
        detail: t("For the {spotTitle} spot", { spotTitle: item.spotTitle }),
      };
    case "harvest":
      return {
        title: t("{snack} harvest", { snack: snackLabel(item.body.snackType) }),
        detail: t("{quantity} on {date}", {
          quantity: formatQuantity(item.body),
          date: formatDay(item.body.date),
        }),
      };
  }
}
