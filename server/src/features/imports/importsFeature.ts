import { importsApi } from "@/core/api/imports";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { importSpots } from "./importWrites";
import { listImports, undoImport } from "./pastImports";

export function importsFeature(context: Context): Feature {
  return {
    routes: [
      route(importsApi.importSpots, ({ viewerId, query, body }) =>
        importSpots(context, viewerId, query, body),
      ),
      route(importsApi.listImports, ({ viewerId, query }) =>
        listImports(context.db, viewerId, query),
      ),
      route(importsApi.undoImport, ({ viewerId, params }) =>
        undoImport(context, viewerId, params.id),
      ),
    ],
  };
}
