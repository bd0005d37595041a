import { snackLabel, spotTitle } from "@/core/snacks";
import { countOf } from "@/core/text";
import { formatQuantity } from "../format/quantity";
import { formatDay } from "../harvests/calendar";
import type { OutboxItem } from "./outboxItem";

export function describeItem(item: OutboxItem): { title: string; detail: string } {
  switch (item.kind) {
    case "spot":
      return { title: `${spotTitle(item.body)} spot`, detail: item.body.description };
    case "photo":
      return { title: "Photo", detail: `For the ${item.spotTitle} spot` };
    case "rating":
      return {
        title: `Rating of ${countOf(item.body.stars, "star")}`,
        detail: `For the ${item.spotTitle} spot`,
      };
    case "harvest":
      return {
        title: `${snackLabel(item.body.snackType)} harvest`,
        detail: `${formatQuantity(item.body)} on ${formatDay(item.body.date)}`,
      };
  }
}
