import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useDataExport, type ExportKind } from "@/hooks/settings/use-data-export";
import { useIsOffline } from "@/hooks/use-is-offline";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Spinner } from "../ui/Spinner";

function ExportRow({ kind, format }: { kind: ExportKind; format: string }): ReactNode {
  const { start, isPending } = useDataExport(kind);
  return (
    <MenuRow
      icon="download-outline"
      title={kind === "spots" ? t("Export my spots") : t("Export my harvests")}
      subtitle={format}
      disabled={useIsOffline()}
      trailing={isPending ? <Spinner size={18} /> : undefined}
      onPress={start}
    />
  );
}

export function ExportRows({ title }: { title: string }): ReactNode {
  return (
    <MenuGroup title={title}>
      <ExportRow kind="spots" format={t("GeoJSON, for other maps")} />
      <ExportRow kind="harvests" format={t("CSV, for a spreadsheet")} />
    </MenuGroup>
  );
}
