import { useEffect, useState, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { useEditHold } from "@/hooks/outbox/use-outbox";
import { useSpot } from "@/hooks/spots/use-spot";
import { useFirstValue } from "@/hooks/use-first-value";
import { useAccountId } from "@/hooks/use-user";
import { draftOf, type SpotDraft } from "@/lib/spotForm/spotDraft";
import { restoredEdit, unfinishedAt } from "@/lib/spotForm/unfinishedSpots";
import { EmptyState } from "../ui/EmptyState";
import { ForagersOnly } from "../ui/ForagersOnly";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";
import { SpotForm } from "./SpotForm";

const authorsOnly = () =>
  ({
    icon: "lock-closed-outline",
    title: t("Only its author can edit a spot"),
    message: t("Anyone signed in can suggest a correction from the spot's page."),
  }) as const;

function EditForm({ before }: { before: SpotDraft }): ReactNode {
  const [start, setStart] = useState(() => (unfinishedAt(before) ? null : before));
  useEffect(() => {
    if (!start) void restoredEdit(before).then(setStart);
  }, [start, before]);
  return start && <SpotForm start={start} before={before} />;
}

export function EditSpot({ id }: { id: string }): ReactNode {
  useEditHold(id);
  const accountId = useAccountId();
  const query = useSpot(id);
  const { data: spot, isFetching } = query;
  const isOwn = accountId !== null && spot?.authorId === accountId;
  const draft = useFirstValue(isOwn && !isFetching ? draftOf(spot) : undefined);
  if (draft) return <EditForm before={draft} />;
  return (
    <Screen title={t("Edit spot")}>
      <ForagersOnly {...authorsOnly()}>
        <QueryState query={{ ...query, data: isFetching ? undefined : spot }}>
          {() => <EmptyState {...authorsOnly()} />}
        </QueryState>
      </ForagersOnly>
    </Screen>
  );
}
