import { useMemo } from "react";
import { useForm, type Control } from "react-hook-form";
import { importsApi } from "@/core/api/imports";
import { chooseGroupMessage } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { withAnswers } from "@/core/importedNames";
import { showToast } from "@/lib/feedback/toast";
import { markersOf } from "@/lib/imports/previewContents";
import { storeAnswer, useStoredAnswers } from "@/lib/imports/storedAnswers";
import { showAreaOnMap } from "@/lib/map/mapFocus";
import type { MarkedSpot } from "@/lib/map/markers";
import { openMap } from "@/lib/navigation";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { useApiWrite } from "../use-api-write";
import type { ChosenList } from "./use-list-choice";

export interface ListImport {
  /** What will be imported, with the answers so far. */
  spots: MarkedSpot[];
  /** One for each unknown name. */
  answers: (string | undefined)[];
  answer: (name: string, answer: string) => void;
  audience: Control<SpotDraft>;
  submit: () => void;
  isPending: boolean;
}

export function useListImport({ fileName, bytes, preview }: ChosenList): ListImport {
  const form = useForm<SpotDraft>({ defaultValues: { visibility: "private", groupId: null } });
  const stored = useStoredAnswers((last) => (last.fileName === fileName ? last.answers : null));
  const { answers, spots } = useMemo(() => {
    const byName = new Map(stored);
    const given = preview.unknownNames.map((name) => byName.get(name));
    return { answers: given, spots: markersOf(withAnswers(preview.spots ?? [], given)) };
  }, [stored, preview]);

  const { send, isPending } = useApiWrite(importsApi.importSpots, {
    onSuccess({ added }) {
      showToast(t("Imported {count, plural, one {# spot} other {# spots}}.", { count: added }));
      showAreaOnMap(spots);
      openMap();
    },
  });

  return {
    spots,
    answers,
    answer: (name, answer) => storeAnswer(fileName, name, answer),
    audience: form.control,
    isPending,
    submit() {
      const { visibility, groupId } = form.getValues();
      const group = (visibility === "group" && groupId) || undefined;
      if (visibility === "group" && !group) return showToast(chooseGroupMessage(), "danger");
      const numbered = answers.flatMap((answer, place) => (answer ? `${place}:${answer}` : []));
      send({ body: bytes, query: { fileName, visibility, groupId: group, answers: numbered } });
    },
  };
}
