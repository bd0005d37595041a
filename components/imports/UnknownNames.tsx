import { useState, type ReactNode } from "react";
import type { ImportOutcome } from "@/core/api/imports";
import { t } from "@/core/i18n";
import { answeredPlant, LEAVE_OUT } from "@/core/importedNames";
import { spotTitle } from "@/core/snacks";
import type { ListImport } from "@/hooks/imports/use-list-import";
import { Button } from "../ui/Button";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow, type MenuRowProps } from "../ui/MenuRow";
import { NameSheet } from "./NameSheet";

const NAMES_AT_A_TIME = 8;

interface UnknownNamesProps {
  preview: ImportOutcome;
  answers: ListImport["answers"];
  onAnswer: ListImport["answer"];
}

function lookOf(
  answer: string | undefined,
  count: number,
): Pick<MenuRowProps, "icon" | "subtitle"> {
  const plant = answeredPlant(answer);
  if (plant) {
    const values = { count, plant: spotTitle(plant) };
    return {
      icon: "checkmark",
      subtitle: t("{count, plural, one {# spot} other {# spots}}: {plant}", values),
    };
  }
  return answer === LEAVE_OUT
    ? { icon: "remove", subtitle: t("Left out") }
    : {
        icon: "help",
        subtitle: t("{count, plural, one {# spot} other {# spots}}: “Other”, unless you say", {
          count,
        }),
      };
}

export function UnknownNames({ preview, answers, onAnswer }: UnknownNamesProps): ReactNode {
  const [shown, setShown] = useState(NAMES_AT_A_TIME);
  const [asked, setAsked] = useState<string | null>(null);
  const all = preview.unknownNames.map((name, place) => ({
    name,
    answer: answers[place],
    count: 0,
  }));
  for (const { unknownName } of preview.spots ?? [])
    if (unknownName !== null) all[unknownName].count++;
  const names = all.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
  if (names.length === 0) return null;

  return (
    <MenuGroup
      title={t("{count, plural, one {# name} other {# names}} to check", { count: names.length })}
    >
      {names.slice(0, shown).map(({ name, answer, count }) => (
        <MenuRow
          key={name}
          title={name}
          {...lookOf(answer, count)}
          onPress={() => setAsked(name)}
        />
      ))}
      {names.length > shown && (
        <Button label={t("Show more")} tone="plain" isCompact onPress={() => setShown(2 * shown)} />
      )}
      {asked !== null && (
        <NameSheet
          name={asked}
          onAnswer={(answer) => {
            onAnswer(asked, answer);
            setAsked(null);
          }}
          onClose={() => setAsked(null)}
        />
      )}
    </MenuGroup>
  );
}
