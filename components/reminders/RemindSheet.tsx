import { useState, type ReactNode } from "react";
import { remindersApi } from "@/core/api/reminders";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { monthName, nextSeasonStart, usualSeason } from "@/core/seasons";
import type { SnackType } from "@/core/snacks";
import { useApiWrite } from "@/hooks/use-api-write";
import { showToast } from "@/lib/feedback/toast";
import { currentMonth } from "@/lib/format/dates";
import { useWhereabouts } from "@/lib/location/locationStore";
import { requestNotificationPermission } from "@/lib/notifications/permissionStore";
import { SnackTypePicker } from "../spotForm/SnackTypePicker";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { MonthPicker } from "../ui/MonthPicker";
import { Sheet } from "../ui/Sheet";

// Proposes northern months until the user's own hemisphere is known.
const ASSUMED_LAT = 45;

interface RemindSheetProps {
  /** Without one, the user chooses a snack type. */
  spot?: Spot;
  isOpen: boolean;
  onClose: () => void;
}

function ReminderForm({ spot, onClose }: Omit<RemindSheetProps, "isOpen">): ReactNode {
  const lat = useWhereabouts(({ fix }) => fix?.lat ?? ASSUMED_LAT);
  const [snackType, setSnackType] = useState<SnackType>(spot?.snackType ?? "apple");
  const [chosenMonth, setMonth] = useState<number>();
  const month =
    chosenMonth ??
    nextSeasonStart(spot?.seasonMonths ?? usualSeason(snackType, lat), currentMonth());

  const creation = useApiWrite(remindersApi.createReminder, {
    onSuccess: () => {
      onClose();
      showToast(t("Reminder set for 1 {month}", { month: monthName(month) }));
      void requestNotificationPermission();
    },
  });
  return (
    <>
      {!spot && <SnackTypePicker value={snackType} onChange={setSnackType} />}
      <Field
        label={t("Month")}
        summary={t("Every 1 {month} at 09:00", { month: monthName(month) })}
      >
        <MonthPicker role="radio" chosen={[month]} onPress={setMonth} />
      </Field>
      <Button
        label={t("Set reminder")}
        isBusy={creation.isPending}
        onPress={() => creation.send({ body: { spotId: spot?.id, snackType, month } })}
      />
    </>
  );
}

export function RemindSheet({ spot, isOpen, onClose }: RemindSheetProps): ReactNode {
  return (
    <Sheet title={t("Season reminder")} isOpen={isOpen} onClose={onClose}>
      <ReminderForm spot={spot} onClose={onClose} />
    </Sheet>
  );
}
