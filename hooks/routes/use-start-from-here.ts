import { distanceM } from "@/core/geo";
import { useWhereabouts } from "@/lib/location/locationStore";
import { editDraft, useDraft } from "@/lib/routes/draftStore";
import { startHere, useIsLocatingStart } from "@/lib/routes/startFromHere";

/** Further than this from the start, the user is offered to move it. */
const MOVED_M = 200;

interface StartFromHere {
  isOn: boolean;
  isPlaced: boolean;
  isLocating: boolean;
  toggle: () => void;
  /** How far the user is from the start, once they have left it. */
  awayM: number | null;
  moveHere: () => void;
}

export function useStartFromHere(): StartFromHere {
  const start = useDraft((draft) => draft.start);
  const fix = useWhereabouts((whereabouts) => whereabouts.fix);
  const isOn = useDraft((draft) => draft.startFromHere);
  const awayM = start && fix ? distanceM(start, fix) : 0;
  return {
    isOn,
    isPlaced: start !== null,
    isLocating: useIsLocatingStart(),
    toggle: () => (isOn ? editDraft({ startFromHere: false, start: null }) : void startHere()),
    awayM: awayM > MOVED_M ? awayM : null,
    moveHere: startHere,
  };
}
