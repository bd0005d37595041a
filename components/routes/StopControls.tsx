import type { ReactNode } from "react";
import Sortable from "react-native-sortables";
import { t } from "@/core/i18n";
import { IconButton } from "../ui/IconButton";

interface StopControlsProps {
  /** As in "stop 2, Plum". */
  name: string;
  /** Shows Move up and Move down in place of Remove. */
  isBeingMoved: boolean;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
  onHandlePress: () => void;
}

export function StopControls(props: StopControlsProps): ReactNode {
  const { name, isBeingMoved, onMoveUp, onMoveDown } = props;
  return (
    <>
      {isBeingMoved ? (
        <>
          <IconButton
            icon="arrow-up"
            label={t("Move up")}
            color="action"
            disabled={!onMoveUp}
            onPress={onMoveUp}
          />
          <IconButton
            icon="arrow-down"
            label={t("Move down")}
            color="action"
            disabled={!onMoveDown}
            onPress={onMoveDown}
          />
        </>
      ) : (
        <IconButton
          icon="close-outline"
          label={t("Remove {name}", { name })}
          color="softInk"
          onPress={props.onRemove}
        />
      )}
      <Sortable.Handle>
        <IconButton
          icon="reorder-two-outline"
          label={t("Reorder {name}", { name })}
          aria-expanded={isBeingMoved}
          look={isBeingMoved ? "tinted" : "bare"}
          color={isBeingMoved ? "action" : "softInk"}
          onPress={props.onHandlePress}
        />
      </Sortable.Handle>
    </>
  );
}
