import type { ReactNode } from "react";
import { importsApi, type PastImport } from "@/core/api/imports";
import { formatDate } from "@/core/dates";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { forgetSpotsThat } from "@/lib/spots/spotForgetting";
import { Button } from "../ui/Button";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { QueryState } from "../ui/QueryState";
import { ShowMore } from "../ui/ShowMore";

function PastImportRow({ id, fileName, spotCount: count, createdAt }: PastImport): ReactNode {
  const isOffline = useIsOffline();
  const undo = useApiWrite(importsApi.undoImport, {
    // There is no answer when the first one was lost.
    onSuccess(undone) {
      const ids = new Set(undone?.spotIds);
      forgetSpotsThat("gone", (spot) => ids.has(spot.id));
      showToast(t("The import is undone."));
    },
  });
  const askToUndo = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("Undo this import?"),
      message: t(
        "This deletes {count, plural, one {# spot} other {# spots}} from “{fileName}”, with any edits, photos and comments since. You can import the file again.",
        { count, fileName },
      ),
      confirmLabel: t("Undo import"),
      isDestructive: true,
    });
    if (isConfirmed) undo.send({ params: { id } });
  };
  return (
    <MenuRow
      icon="document-text-outline"
      title={fileName}
      subtitle={t("{count, plural, one {# spot} other {# spots}}, {date}", {
        count,
        date: formatDate(new Date(createdAt)),
      })}
      trailing={
        <Button
          label={t("Undo")}
          aria-label={t("Undo {fileName}", { fileName })}
          tone="tinted"
          isCompact
          isBusy={undo.isPending}
          disabled={isOffline}
          onPress={askToUndo}
        />
      }
    />
  );
}

export function PastImports(): ReactNode {
  const query = useApiPages(importsApi.listImports, {});
  return (
    <QueryState query={query} skeletons={1}>
      {(imports) =>
        imports.length > 0 && (
          <MenuGroup title={t("Past imports")}>
            {imports.map((past) => (
              <PastImportRow key={past.id} {...past} />
            ))}
            <ShowMore query={query} />
          </MenuGroup>
        )
      }
    </QueryState>
  );
}
