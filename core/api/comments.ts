import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { callerIdField, idField, idParams, timeField } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";

export const MAX_COMMENT_LENGTH = 300;

export const commentSchema = z
  .object({
    id: idField,
    spotId: idField,
    userId: idField.nullable(),
    author: foragerSchema.nullable().describe("Null when left by a deleted account"),
    text: z.string(),
    createdAt: timeField,
  })
  .meta({ id: "Comment" });

export type SpotComment = z.output<typeof commentSchema>;

export const newCommentSchema = z.object({
  id: callerIdField,
  text: userText(() => t("The comment"), 1, MAX_COMMENT_LENGTH),
});

export type NewComment = z.output<typeof newCommentSchema>;

const commentPageSchema = pageOf(commentSchema).extend({ total: z.int() });
export type CommentPage = z.output<typeof commentPageSchema>;

export const commentsApi = {
  listComments: {
    method: "get",
    path: "/spots/:id/comments",
    summary: "A spot's comments, newest first",
    access: "guest",
    params: idParams,
    query: pageQuery,
    response: commentPageSchema,
  },
  createComment: {
    method: "post",
    path: "/spots/:id/comments",
    summary: "Comment on a spot",
    access: "forager",
    params: idParams,
    body: newCommentSchema,
    response: commentSchema,
  },
  deleteComment: {
    method: "delete",
    path: "/comments/:id",
    summary: "Delete one's own comment, or one on one's own spot",
    access: "forager",
    params: idParams,
  },
} as const satisfies Endpoints;
