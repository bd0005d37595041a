import { sql } from "drizzle-orm";
import { healthApi } from "@/core/api/health";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";

export function healthFeature({ db }: Context): Feature {
  return {
    routes: [
      route(healthApi.getHealth, async () => {
        await db.execute(sql`select 1`);
      }),
    ],
  };
}
