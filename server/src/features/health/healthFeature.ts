import { sql } from "drizzle-orm";
import { healthApi } from "@/core/api/health";
import type { Context } from "../../context";
import { diskFullRefusal } from "../../http/errorHandler";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";

export function healthFeature({ db, isShortOfRoom }: Context): Feature {
  return {
    routes: [
      route(healthApi.getHealth, async () => {
        if (isShortOfRoom()) throw diskFullRefusal();
        await db.execute(sql`select 1`);
      }),
    ],
  };
}
