import type { ReactNode } from "react";
import { useController, type DefaultValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { MAX_NOTE_LENGTH } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import { useHarvestForm } from "@/hooks/harvests/use-harvest-form";
import { useNeedsConnection } from "@/hooks/outbox/use-outbox";
import type { HarvestDraft } from "@/lib/harvests/harvestDraft";
import { space } from "@/lib/theme/tokens";
import { SaveNotice } from "../outbox/SaveNotice";
import { SnackTypePicker } from "../spotForm/SnackTypePicker";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { DateBox } from "../ui/DateBox";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TextField } from "../ui/TextField";
import { RipeOffer } from "./RipeOffer";
import { SpotField } from "./SpotField";
import { UnitControl } from "./UnitControl";

interface HarvestFormProps {
  start: DefaultValues<HarvestDraft>;
  isNew: boolean;
}

export function HarvestForm({ start, isNew }: HarvestFormProps): ReactNode {
  const { form, isSaving, save, confirmDelete } = useHarvestForm(start, isNew);
  const { control } = form;
  const snackType = useController({ control, name: "snackType" });
  const date = useController({ control, name: "date" });
  const { value: unit, onChange: setUnit } = useController({ control, name: "unit" }).field;
  const needsConnection = useNeedsConnection(isNew ? undefined : start.id);

  return (
    <Screen
      title={isNew ? t("Log a harvest") : t("Edit harvest")}
      actions={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label={t("Delete harvest")}
            color="error"
            disabled={needsConnection}
            onPress={confirmDelete}
          />
        )
      }
      footer={
        <>
          <SaveNotice needsConnection={needsConnection} />
          <Button
            label={t("Save harvest")}
            onPress={save}
            isBusy={isSaving}
            disabled={needsConnection}
          />
        </>
      }
    >
      <Card style={styles.card}>
        <SnackTypePicker
          value={snackType.field.value}
          onChange={snackType.field.onChange}
          error={snackType.fieldState.error?.message}
        />
        <TextField
          control={control}
          name="quantity"
          label={t("Quantity")}
          placeholder={t("How much did you pick?")}
          inputMode="decimal"
        />
        <Field label={t("Unit")}>
          <UnitControl unit={unit} onChange={setUnit} />
        </Field>
        <Field label={t("Date")} error={date.fieldState.error?.message}>
          <DateBox label={t("Date")} value={date.field.value} onChange={date.field.onChange} />
        </Field>
        <SpotField form={form} />
        {isNew && <RipeOffer form={form} />}
        <TextField
          control={control}
          name="note"
          label={t("Note")}
          placeholder={t("Optional")}
          countsTo={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
