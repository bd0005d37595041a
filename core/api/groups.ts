import { z } from "zod";
import { t } from "../i18n";
import { readInviteCode } from "../inviteCodes";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { callerIdField, idField, idParams, positionSchema, timeField } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

export const MAX_GROUP_NAME_LENGTH = 40;

const roleField = z.enum(["owner", "member"]);

const groupSchema = z
  .object({
    id: idField,
    ownerId: idField,
    name: z.string(),
    inviteCode: z.string().nullable().describe("Null for everyone but the owner"),
    inviteLink: z.string().nullable(),
    role: roleField.describe("The caller's"),
    memberCount: z.int(),
    spotCount: z.int(),
    mySpotCount: z.int(),
    reportedSpotCount: z.int().describe("0 for everyone but the owner"),
    corners: z
      .array(positionSchema)
      .describe("South-west and north-east of its spots, if it has any"),
    createdAt: timeField,
  })
  .meta({ id: "Group" });

export type Group = z.output<typeof groupSchema>;

const newGroupSchema = z.object({
  id: callerIdField,
  name: userText(() => t("The name"), 1, MAX_GROUP_NAME_LENGTH),
});

export type NewGroup = z.output<typeof newGroupSchema>;

const memberSchema = z
  .object({ ...foragerSchema.shape, role: roleField, spotCount: z.int(), joinedAt: timeField })
  .meta({ id: "Member" });

export type Member = z.output<typeof memberSchema>;

const inviteSchema = z.object({
  groupId: idField,
  name: z.string(),
  owner: foragerSchema,
  memberCount: z.int(),
  isMember: z.boolean(),
});

export type Invite = z.output<typeof inviteSchema>;

// Long enough for a whole pasted invitation.
const inviteCodeBody = z.object({
  inviteCode: userText(() => t("The invite code"), 1, 500).overwrite(readInviteCode),
});

export const groupsApi = {
  listGroups: {
    method: "get",
    path: "/groups",
    summary: "The caller's groups, newest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(groupSchema),
  },
  createGroup: {
    method: "post",
    path: "/groups",
    summary: "Start a group",
    access: "forager",
    body: newGroupSchema,
    response: groupSchema,
  },
  previewInvite: {
    method: "post",
    path: "/groups/preview",
    summary: "What an invite code leads to. A wrong code counts as a try at joining",
    access: "forager",
    body: inviteCodeBody,
    response: inviteSchema,
  },
  joinGroup: {
    method: "post",
    path: "/groups/join",
    summary: "Join by invite code. Joining again changes nothing",
    access: "forager",
    body: inviteCodeBody,
    response: groupSchema,
  },
  getGroup: {
    method: "get",
    path: "/groups/:id",
    summary: "One of the caller's groups",
    access: "forager",
    params: idParams,
    response: groupSchema,
  },
  deleteGroup: {
    method: "delete",
    path: "/groups/:id",
    summary: "Delete one's own group. Its spots become private to their authors",
    access: "forager",
    params: idParams,
  },
  regenerateCode: {
    method: "post",
    path: "/groups/:id/code",
    summary: "Replace the invite code of one's own group",
    access: "forager",
    params: idParams,
    response: groupSchema,
  },
  handOverGroup: {
    method: "put",
    path: "/groups/:id/owner",
    summary: "Make another member the owner",
    access: "forager",
    params: idParams,
    body: z.object({ userId: idField }),
    response: groupSchema,
  },
  listGroupSpots: {
    method: "get",
    path: "/groups/:id/spots",
    summary: "A group's spots, newest first",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(spotSchema),
  },
  listMembers: {
    method: "get",
    path: "/groups/:id/members",
    summary: "A group's members, longest-standing first",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(memberSchema),
  },
  removeMember: {
    method: "delete",
    path: "/groups/:id/members/:userId",
    summary: "Remove a member, or leave with one's own id. Their spots there become private",
    access: "forager",
    params: idParams.extend({ userId: idField }),
  },
} as const satisfies Endpoints;
