import type { Group, Member } from "@/core/api/groups";
import { t } from "@/core/i18n";
import type { Question } from "../feedback/confirmation";

export function leaveQuestion({ name, mySpotCount }: Group): Question {
  return {
    title: t("Leave {name}?", { name }),
    message: t(
      "You will no longer see the group's spots.{count, plural, =0 {} one { Your # spot will become private to you.} other { Your # spots will become private to you.}}",
      { count: mySpotCount },
    ),
    confirmLabel: t("Leave"),
    isDestructive: true,
  };
}

export function removeQuestion({ handle, spotCount }: Member): Question {
  return {
    title: t("Remove @{handle}?", { handle }),
    message: t(
      "They can't rejoin until you make a new invite code.{count, plural, =0 {} one { Their # spot will become private to them.} other { Their # spots will become private to them.}}",
      { count: spotCount },
    ),
    confirmLabel: t("Remove"),
    isDestructive: true,
  };
}

export function deleteQuestion({ name, spotCount }: Group): Question {
  return {
    title: t("Delete {name}?", { name }),
    message: t(
      "The group ends for everyone, and this can't be undone.{count, plural, =0 {} one { Its # spot will become private to whoever added it.} other { Its # spots will become private to whoever added them.}}",
      { count: spotCount },
    ),
    confirmLabel: t("Delete"),
    isDestructive: true,
  };
}

export function handOverQuestion({ handle }: Member): Question {
  return {
    title: t("Hand the group to @{handle}?", { handle }),
    message: t(
      "You stay a member and are free to leave. Only they will be able to invite and remove members, or delete the group.",
    ),
    confirmLabel: t("Hand over"),
  };
}

export const newCodeQuestion = (): Question => ({
  title: t("Make a new invite code?"),
  message: t("The present code and link stop working at once. Everyone who has joined stays."),
  confirmLabel: t("Make a new code"),
});
