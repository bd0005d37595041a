import { snackLabel } from "@/core/snacks";
import type { Push } from "@/core/api/zones";
import { midSentence, t } from "@/core/i18n";
import type { Alert } from "../notifications/notifierTypes";

export function alertForPush({ id, zoneName, snackType, spotIds }: Push): Alert {
  const values = { count: spotIds.length, snack: snackType && midSentence(snackLabel(snackType)) };
  const isNamed = snackType && snackType !== "other";
  return spotIds.length === 1
    ? {
        id,
        title: zoneName,
        body: isNamed ? t("A new {snack} spot was added.", values) : t("A new spot was added."),
        path: `/spot/${spotIds[0]}`,
      }
    : {
        id,
        title: zoneName,
        body: isNamed
          ? t("{count} new {snack} spots were added.", values)
          : t("{count} new spots were added.", values),
        path: `/alert/${id}`,
      };
}
