import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import type { useGroupChoices } from "@/hooks/groups/use-group-choices";
import { useIsForager } from "@/hooks/use-user";
import { requireForager } from "@/lib/session/signInGate";
import { Chip } from "../ui/Chip";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";

interface GroupChoiceProps {
  groups: ReturnType<typeof useGroupChoices>;
  groupId: string | null | undefined;
  onChange: (groupId: string) => void;
}

function NoGroups({ groups }: Pick<GroupChoiceProps, "groups">): ReactNode {
  const notice = { tone: "quiet", icon: "people-outline" } as const;
  if (!useIsForager()) {
    return (
      <Notice
        {...notice}
        text={t("Your groups show once you sign in.")}
        action={{ label: t("Sign in"), onPress: requireForager }}
      />
    );
  }
  if (groups.data)
    return (
      <Notice {...notice} text={t("You're in no group yet. Start or join one under Community.")} />
    );
  if (groups.isFetching) return <Spinner />;
  return (
    <Notice
      {...notice}
      text={t("Your groups could not be loaded.")}
      action={groups.isPaused ? undefined : { label: t("Retry"), onPress: groups.refetch }}
    />
  );
}

/** One of the user's groups, or why there is none to choose. */
export function GroupChoice({ groups, groupId, onChange }: GroupChoiceProps): ReactNode {
  if (!groups.data?.length) return <NoGroups groups={groups} />;
  return (
    <Row role="radiogroup" aria-label={t("Your groups")} wraps>
      {groups.data.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isChosen={id === groupId}
          onPress={() => onChange(id)}
        />
      ))}
    </Row>
  );
}
