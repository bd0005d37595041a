import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { openMap } from "@/lib/navigation";
import { useKeptAreas } from "@/lib/spots/keptAreas";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { KeptAreaCard } from "./KeptAreaCard";

export function KeptAreaList(): ReactNode {
  const areas = useKeptAreas((state) => state.areas);
  if (areas.length === 0) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t("No areas kept yet")}
        message={t(
          "Before you leave the signal behind, tap the cloud on the map, or “Keep this area” in a route's menu.",
        )}
        action={{ label: t("Open the map"), onPress: openMap }}
      />
    );
  }
  return (
    <>
      <AppText color="softInk">
        {t("These work without a signal, and refresh by themselves when you have one.")}
      </AppText>
      {areas.map((area) => (
        <KeptAreaCard key={area.id} area={area} />
      ))}
    </>
  );
}
