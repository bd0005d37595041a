import { useState } from "react";
import { distanceM } from "@/core/geo";
import { t } from "@/core/i18n";
import { showToast } from "@/lib/feedback/toast";
import { useWhereabouts } from "@/lib/location/locationStore";
import { editDraft, useDraft } from "@/lib/routes/draftStore";
import { freshFix } from "../use-location";

/** Further than this from the start, the user is offered to move it. */
const MOVED_M = 200;

interface StartFromHere {
  isOn: boolean;
  isLocating: boolean;
  toggle: () => void;
  /** How far the user is from the start, once they have left it. */
  awayM: number | null;
  moveHere: () => void;
}

export function useStartFromHere(): StartFromHere {
  const start = useDraft((draft) => draft.start);
  const fix = useWhereabouts((whereabouts) => whereabouts.fix);
  const [isLocating, setIsLocating] = useState(false);

  const moveHere = async (): Promise<void> => {
    setIsLocating(true);
    const here = fix ?? (await freshFix());
    setIsLocating(false);
    if (here) return editDraft({ start: { lat: here.lat, lng: here.lng } });
    showToast(
      useWhereabouts.getState().status === "denied"
        ? t("Allow location in your settings to start from here.")
        : t("Your position isn't known yet. Try again in a moment."),
      "info",
    );
  };
  const awayM = start && fix ? distanceM(start, fix) : 0;
  return {
    isOn: start !== null,
    isLocating,
    toggle: () => (start ? editDraft({ start: null }) : void moveHere()),
    awayM: awayM > MOVED_M ? awayM : null,
    moveHere,
  };
}
