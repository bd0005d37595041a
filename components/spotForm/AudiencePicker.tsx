import { useEffect, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import type { Visibility } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useGroupChoices } from "@/hooks/groups/use-group-choices";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { GroupChoice } from "../groups/GroupChoice";
import { Field } from "../ui/Field";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";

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
      {isForGroup && <GroupChoice groups={groups} groupId={groupId} onChange={setGroupId} />}
    </Field>
  );
}
