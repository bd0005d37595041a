import { useState, type ReactNode } from "react";
import { ReminderList, REMINDERS_PITCH } from "@/components/reminders/ReminderList";
import { RemindSheet } from "@/components/reminders/RemindSheet";
import { Button } from "@/components/ui/Button";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";

export default function RemindersScreen(): ReactNode {
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const add = useIsForager() && (
    <Button
      label="Add"
      icon="add"
      tone="tinted"
      isCompact
      disabled={isOffline}
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <Screen title="Reminders" actions={add} scrolls={false}>
      <ForagersOnly {...REMINDERS_PITCH}>
        <ReminderList />
        <RemindSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      </ForagersOnly>
    </Screen>
  );
}
