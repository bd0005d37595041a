import { useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { SortableGridDragEndParams } from "react-native-sortables";
import type { Stop } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { withMove } from "@/core/lists";
import { tick } from "@/lib/feedback/haptics";
import { editStops, useDraft } from "@/lib/routes/draftStore";

interface StopMoves {
  /** The stop that shows Move up and Move down. */
  movedSpotId: string | null;
  move: (from: number, to: number) => void;
  pressHandle: (spotId: string) => void;
  dragHandlers: {
    onDragStart: () => void;
    onDragEnd: (drag: SortableGridDragEndParams<Stop>) => void;
    onActiveItemDropped: () => void;
  };
}

function move(from: number, to: number): void {
  const { stops } = useDraft.getState();
  editStops((present) => {
    const at = present.findIndex(({ spotId }) => spotId === stops[from].spotId);
    return at < 0 ? present : withMove(present, at, to);
  });
  tick();
  AccessibilityInfo.announceForAccessibility(
    t("Moved to place {number} of {count}", { number: to + 1, count: stops.length }),
  );
}

export function useStopMoves(): StopMoves {
  const [movedSpotId, setMovedSpotId] = useState<string | null>(null);
  const isDragging = useRef(false);
  const toggle = (spotId: string): void => setMovedSpotId((id) => (id === spotId ? null : spotId));

  // A finger on the handle starts a drag at once, so a tap is a drag that goes nowhere. A browser
  // reports it as a press as well, which keyboards and screen readers send by itself.
  return {
    movedSpotId,
    move,
    pressHandle: (spotId) => isDragging.current || toggle(spotId),
    dragHandlers: {
      onDragStart: () => {
        isDragging.current = true;
      },
      onDragEnd: ({ key, fromIndex, toIndex }) =>
        fromIndex === toIndex ? toggle(key) : move(fromIndex, toIndex),
      onActiveItemDropped: () => {
        isDragging.current = false;
      },
    },
  };
}
