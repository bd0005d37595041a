import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import type { HarvestUnit } from "@/core/quantities";
import { formatQuantity, type Measure } from "@/lib/format/quantity";
import { harvestDraftSchema } from "@/lib/harvests/harvestDraft";
import { useLastUnit } from "@/lib/harvests/lastUnit";
import { space } from "@/lib/theme/tokens";
import { RipeSwitch } from "../harvests/RipeOffer";
import { UnitControl } from "../harvests/UnitControl";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

const USUAL_QUANTITIES: Record<HarvestUnit, number[]> = {
  g: [50, 100, 250, 500, 750, 1000],
  kg: [0.5, 1, 1.5, 2, 3, 5],
  pieces: [1, 3, 5, 10, 20, 50],
  cups: [0.5, 1, 2, 3, 4, 8],
};

const measureSchema = harvestDraftSchema.pick({ quantity: true, unit: true });

interface PickedSheetProps {
  isBusy: boolean;
  onPick: (measure: Measure) => void;
  onClose: () => void;
}

/** One tap on an amount logs it. The keyboard is only for those who have weighed. */
export function PickedSheet({ isBusy, onPick, onClose }: PickedSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(measureSchema),
    defaultValues: { quantity: "", unit: useLastUnit().unit },
  });
  const { value: unit, onChange: setUnit } = useController({ control, name: "unit" }).field;
  const saveTyped = handleSubmit((measure) => onPick(measure));
  return (
    <Sheet
      isOpen
      title={t("How much did you pick?")}
      onClose={onClose}
      isChanged={formState.dirtyFields.quantity}
      footer={
        formState.dirtyFields.quantity && (
          <Button label={t("Save harvest")} isBusy={isBusy} onPress={saveTyped} />
        )
      }
    >
      <RipeSwitch />
      <UnitControl unit={unit} onChange={setUnit} />
      <Row wraps gap={space.xs} style={styles.amounts}>
        {USUAL_QUANTITIES[unit].map((quantity) => (
          <Button
            key={quantity}
            label={formatQuantity({ quantity, unit })}
            disabled={isBusy}
            onPress={() => onPick({ quantity, unit })}
            style={styles.amount}
          />
        ))}
      </Row>
      <TextField
        control={control}
        name="quantity"
        label={t("Another amount")}
        inputMode="decimal"
        onSubmitEditing={saveTyped}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  amounts: { rowGap: space.xs },
  amount: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: space.xs },
});
