import type { ReactNode } from "react";
import { View } from "react-native";
import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Sheet, type SheetProps } from "./Sheet";

export type MenuAction = MenuRowProps & { onPress: () => void };

interface MenuSheetProps extends Pick<SheetProps, "title" | "isOpen" | "onClose"> {
  /** A false entry is left out. */
  actions: (MenuAction | false)[];
}

/** A sheet of actions that closes when one is chosen. */
export function MenuSheet({ actions, ...sheet }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <MenuRow
              key={action.title}
              trailing={null}
              {...action}
              onPress={() => {
                sheet.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
