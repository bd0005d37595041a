import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { TRAVEL_MODES } from "@/core/travelModes";
import { useIsOffline } from "@/hooks/use-is-offline";
import { editDraft, useDraft } from "@/lib/routes/draftStore";
import { SegmentedControl } from "../ui/SegmentedControl";
import { travelModeLooks } from "./travelModeLooks";

export function ModeControl(): ReactNode {
  const mode = useDraft((draft) => draft.mode);
  return (
    <SegmentedControl
      label={t("Mode")}
      segments={TRAVEL_MODES.map((value) => ({ value, ...travelModeLooks()[value] }))}
      value={mode}
      disabled={useIsOffline()}
      onChange={(chosen) => chosen === mode || editDraft({ mode: chosen })}
    />
  );
}
