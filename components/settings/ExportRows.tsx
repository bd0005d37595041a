import type { PropsWithChildren, ReactNode } from "react";
import { t } from "@/core/i18n";
import { useDataExport, type ExportKind } from "@/hooks/settings/use-data-export";
import { useIsOffline } from "@/hooks/use-is-offline";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Spinner } from "../ui/Spinner";

function ExportRow({
  kind,
  ...words
}: {
  kind: ExportKind;
  title: string;
  subtitle: string;
}): ReactNode {
  const { start, isPending } = useDataExport(kind);
  return (
    <MenuRow
      icon="download-outline"
      {...words}
      disabled={useIsOffline()}
      trailing={isPending ? <Spinner size={18} /> : undefined}
      onPress={start}
    />
  );
}

export function ExportRows({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <MenuGroup title={title}>
      {children}
      <ExportRow
        kind="spots"
        title={t("Export my spots")}
        subtitle={t("GeoJSON, for other maps")}
      />
      <ExportRow
        kind="waypoints"
        title={t("Export as waypoints")}
        subtitle={t("GPX, for hiking apps")}
      />
      <ExportRow
        kind="harvests"
        title={t("Export my harvests")}
        subtitle={t("CSV, for a spreadsheet")}
      />
    </MenuGroup>
  );
}
