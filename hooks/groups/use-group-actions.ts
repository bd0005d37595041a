import { groupsApi, type Group, type Member } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { forgetDeleted } from "@/lib/api/queryCache";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import {
  deleteQuestion,
  handOverQuestion,
  leaveQuestion,
  newCodeQuestion,
  removeQuestion,
} from "@/lib/groups/groupQuestions";
import { goBack } from "@/lib/navigation";
import { forgetGroupSpots } from "@/lib/spots/spotForgetting";
import { useApiWrite } from "../use-api-write";
import { useAccountId } from "../use-user";

/** Each asks before it acts. */
export interface GroupActions {
  leave: () => Promise<void>;
  deleteGroup: () => Promise<void>;
  regenerateCode: () => Promise<void>;
  remove: (member: Member) => Promise<void>;
  handOverTo: (member: Member) => Promise<void>;
}

export function useGroupActions(group: Group): GroupActions {
  const { id, name } = group;
  const userId = useAccountId() ?? "";
  const announcing = (message: string) => ({ onSuccess: () => showToast(message) });
  const departing = (message: string) => ({
    onSuccess: () => {
      goBack();
      forgetDeleted(id, groupsApi.deleteGroup);
      forgetGroupSpots(id);
      showToast(message);
    },
  });
  const leave = useApiWrite(
    groupsApi.removeMember,
    departing(t("You have left {name}.", { name })),
  );
  const deletion = useApiWrite(groupsApi.deleteGroup, departing(t("Group deleted.")));
  const newCode = useApiWrite(groupsApi.regenerateCode, announcing(t("The group has a new code.")));
  const removal = useApiWrite(groupsApi.removeMember, announcing(t("Member removed.")));
  const handOver = useApiWrite(
    groupsApi.handOverGroup,
    announcing(t("The group has a new owner.")),
  );

  return {
    async leave() {
      if (await askToConfirm(leaveQuestion(group))) leave.send({ params: { id, userId } });
    },
    async deleteGroup() {
      if (await askToConfirm(deleteQuestion(group))) deletion.send({ params: { id } });
    },
    async regenerateCode() {
      if (await askToConfirm(newCodeQuestion())) newCode.send({ params: { id } });
    },
    async remove(member) {
      if (await askToConfirm(removeQuestion(member)))
        removal.send({ params: { id, userId: member.id } });
    },
    async handOverTo(member) {
      if (await askToConfirm(handOverQuestion(member)))
        handOver.send({ params: { id }, body: { userId: member.id } });
    },
  };
}
