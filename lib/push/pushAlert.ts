import type { Push } from "@/core/api/zones";
import type { Alert } from "../notifications/notifierTypes";

export function alertForPush({ id, zoneName, snackType, spotIds }: Push): Alert {
  const kind = snackType && snackType !== "other" ? `${snackType} ` : "";
  return spotIds.length === 1
    ? { id, title: zoneName, body: `A new ${kind}spot was added.`, path: `/spot/${spotIds[0]}` }
    : {
        id,
        title: zoneName,
        body: `${spotIds.length} new ${kind}spots were added.`,
        path: `/alert/${id}`,
      };
}
