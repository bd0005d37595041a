import type { Group, Member } from "@/core/api/groups";
import { countOf } from "@/core/text";
import type { Question } from "../feedback/confirmation";

function spotsTurnPrivate(whose: string, count: number, toWhom: string): string {
  return count > 0 ? ` ${whose} ${countOf(count, "spot")} will become private to ${toWhom}.` : "";
}

export function leaveQuestion({ name, mySpotCount }: Group): Question {
  return {
    title: `Leave ${name}?`,
    message: `You will no longer see the group's spots.${spotsTurnPrivate("Your", mySpotCount, "you")}`,
    confirmLabel: "Leave",
    isDestructive: true,
  };
}

export function removeQuestion({ handle, spotCount }: Member): Question {
  return {
    title: `Remove @${handle}?`,
    message: `They can't rejoin until you make a new invite code.${spotsTurnPrivate("Their", spotCount, "them")}`,
    confirmLabel: "Remove",
    isDestructive: true,
  };
}

export function deleteQuestion({ name, spotCount }: Group): Question {
  return {
    title: `Delete ${name}?`,
    message: `The group ends for everyone, and this can't be undone.${spotsTurnPrivate("Its", spotCount, spotCount === 1 ? "whoever added it" : "whoever added them")}`,
    confirmLabel: "Delete",
    isDestructive: true,
  };
}

export function handOverQuestion({ handle }: Member): Question {
  return {
    title: `Hand the group to @${handle}?`,
    message:
      "You stay a member and are free to leave. Only they will be able to invite and remove members, or delete the group.",
    confirmLabel: "Hand over",
  };
}

export const NEW_CODE_QUESTION: Question = {
  title: "Make a new invite code?",
  message: "The present code and link stop working at once. Everyone who has joined stays.",
  confirmLabel: "Make a new code",
};
