import { commentsApi } from "@/core/api/comments";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { listComments } from "./commentReads";
import { createComment, deleteComment } from "./commentWrites";

export function commentsFeature(context: Context): Feature {
  return {
    routes: [
      route(commentsApi.listComments, ({ viewerId, params, query }) =>
        listComments(context.db, viewerId, params.id, query),
      ),
      route(commentsApi.createComment, ({ viewerId, params, body }) =>
        createComment(context, viewerId, params.id, body),
      ),
      route(commentsApi.deleteComment, ({ viewerId, params }) =>
        deleteComment(context, viewerId, params.id),
      ),
    ],
  };
}
