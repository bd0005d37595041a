import { groupsApi } from "@/core/api/groups";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { joinGroup, previewInvite, regenerateCode } from "./groupInvites";
import { removeMember } from "./groupMembers";
import { createGroup, deleteGroup, handOverGroup } from "./groupOwnership";
import { getGroup, listGroups, listGroupSpots, listMembers } from "./groupReads";
import { invitePage } from "./invitePage";

export function groupsFeature(context: Context): Feature {
  const { db } = context;
  return {
    pages: invitePage(context.settings),
    routes: [
      route(groupsApi.listGroups, ({ viewerId, query }) => listGroups(context, viewerId, query)),
      route(groupsApi.createGroup, ({ viewerId, body }) => createGroup(context, viewerId, body)),
      route(groupsApi.previewInvite, ({ viewerId, body }) =>
        previewInvite(context, viewerId, body.inviteCode),
      ),
      route(groupsApi.joinGroup, ({ viewerId, body }) =>
        joinGroup(context, viewerId, body.inviteCode),
      ),
      route(groupsApi.getGroup, ({ viewerId, params }) => getGroup(context, viewerId, params.id)),
      route(groupsApi.deleteGroup, ({ viewerId, params }) =>
        deleteGroup(context, viewerId, params.id),
      ),
      route(groupsApi.regenerateCode, ({ viewerId, params }) =>
        regenerateCode(context, viewerId, params.id),
      ),
      route(groupsApi.handOverGroup, ({ viewerId, params, body }) =>
        handOverGroup(context, viewerId, params.id, body.userId),
      ),
      route(groupsApi.listGroupSpots, ({ viewerId, params, query }) =>
        listGroupSpots(db, viewerId, params.id, query),
      ),
      route(groupsApi.listMembers, ({ viewerId, params, query }) =>
        listMembers(db, viewerId, params.id, query),
      ),
      route(groupsApi.removeMember, ({ viewerId, params }) =>
        removeMember(context, viewerId, params.id, params.userId),
      ),
    ],
  };
}
