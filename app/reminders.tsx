import { useState, type ReactNode } from "react";
import { ReminderList, remindersPitch } from "@/components/reminders/ReminderList";
import { RemindSheet } from "@/components/reminders/RemindSheet";
import { AddButton } from "@/components/ui/AddButton";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function RemindersScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t("Reminders")}
      actions={<AddButton onPress={() => setIsAdding(true)} />}
      scrolls={false}
    >
      <ForagersOnly {...remindersPitch()}>
        <ReminderList />
        <RemindSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      </ForagersOnly>
    </Screen>
  );
}
