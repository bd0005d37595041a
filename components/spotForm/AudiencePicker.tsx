import { useEffect, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import type { Visibility } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useGroupChoices } from "@/hooks/groups/use-group-choices";
import { useIsForager } from "@/hooks/use-user";
import { requireForager } from "@/lib/session/signInGate";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { Chip } from "../ui/Chip";
import { Field } from "../ui/Field";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { Spinner } from "../ui/Spinner";

const segments = (): Segment<Visibility>[] => [
  { value: "public", label: t("Public"), icon: "globe-outline" },
  { value: "private", label: t("Private"), icon: "lock-closed-outline" },
  { value: "group", label: t("Group"), icon: "people-outline" },
];

const audiences = (): Record<Visibility, string> => ({
  public: t("Everyone, including guests"),
  private: t("Only you"),
  group: t("The group's members"),
});

function NoGroups({ groups }: { groups: ReturnType<typeof useGroupChoices> }): ReactNode {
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

export function AudiencePicker({ control }: { control: Control<SpotDraft> }): ReactNode {
  const { value: visibility, onChange: setVisibility } = useController({
    control,
    name: "visibility",
  }).field;
  const {
    field: { value: groupId, onChange: setGroupId },
    fieldState: { error },
  } = useController({ control, name: "groupId" });
  const groups = useGroupChoices();
  const choices = groups.data ?? [];

  const hasLeftGroup =
    Boolean(groupId && groups.data && groups.fetchStatus === "idle" && !groups.hasNextPage) &&
    !choices.some(({ id }) => id === groupId);
  useEffect(() => {
    if (hasLeftGroup) setGroupId(null);
  }, [hasLeftGroup, setGroupId]);

  const choose = (chosen: Visibility): void => {
    setVisibility(chosen);
    if (chosen === "group" && choices.length === 1) setGroupId(choices[0].id);
  };
  const isForGroup = visibility === "group";
  return (
    <Field
      label={t("Who can see it")}
      summary={audiences()[visibility]}
      error={isForGroup ? error?.message : undefined}
    >
      <SegmentedControl
        label={t("Who can see it")}
        segments={segments()}
        value={visibility}
        onChange={choose}
      />
      {isForGroup && choices.length === 0 && <NoGroups groups={groups} />}
      {isForGroup && choices.length > 0 && (
        <Row role="radiogroup" aria-label={t("Your groups")} wraps>
          {choices.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isChosen={id === groupId}
              onPress={() => setGroupId(id)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
