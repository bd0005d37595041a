import { useState, type ReactNode } from "react";
import { ReminderList, REMINDERS_PITCH } from "@/components/reminders/ReminderList";
import { RemindSheet } from "@/components/reminders/RemindSheet";
import { AddButton } from "@/components/ui/AddButton";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";

export default function RemindersScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Reminders"
      actions={<AddButton onPress={() => setIsAdding(true)} />}
      scrolls={false}
    >
      <ForagersOnly {...REMINDERS_PITCH}>
        <ReminderList />
        <RemindSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      </ForagersOnly>
    </Screen>
  );
}
