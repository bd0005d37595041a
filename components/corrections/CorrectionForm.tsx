import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { MAX_REASON_LENGTH } from "@/core/api/reports";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { formatSeason } from "@/core/seasons";
import { useCorrectionForm } from "@/hooks/corrections/use-correction-form";
import { usePlantChoice } from "@/hooks/spotForm/use-plant-choice";
import { useErrorScroll } from "@/hooks/use-error-scroll";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { PinSource } from "@/lib/spotForm/pinOrigin";
import { PlantNameField } from "../plants/PlantNameField";
import { AccessPicker } from "../spotForm/AccessPicker";
import { PinFormPage } from "../spotForm/PinFormPage";
import { PinMap } from "../spotForm/PinMap";
import { SnackTypePicker } from "../spotForm/SnackTypePicker";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { MonthPicker } from "../ui/MonthPicker";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";

function whoDecides({ authorId }: Spot, isDirect: boolean): string {
  if (isDirect) return t("As an admin, you change this spot at once.");
  return authorId
    ? t("Change what is wrong. The spot's author sees your name and decides.")
    : t("Change what is wrong. An admin sees your name and decides.");
}

export function CorrectionForm({ spot }: { spot: Spot }): ReactNode {
  const { form, reasonForm, isDirect, isSending, send } = useCorrectionForm(spot);
  const { control } = form;
  const [snackType, months] = useWatch({ control, name: ["snackType", "seasonMonths"] });
  const choice = usePlantChoice(form, false);
  const isOffline = useIsOffline();
  const { attach, place, showFirst } = useErrorScroll();
  const [pinSource, setPinSource] = useState<PinSource>({ source: "press" });

  const map = (
    <PinMap title={t("Correct spot")} form={form} source={pinSource} onPlaced={setPinSource} />
  );
  const footer = (
    <>
      {isOffline && (
        <Notice icon="cloud-offline-outline" text={t("A correction needs a connection.")} />
      )}
      <Button
        label={isDirect ? t("Save correction") : t("Send correction")}
        onPress={() => send(showFirst)}
        isBusy={isSending}
        disabled={isOffline}
      />
    </>
  );
  return (
    <PinFormPage map={map} footer={footer} scrollRef={attach}>
      <Notice tone="action" icon="build-outline" text={whoDecides(spot, isDirect)} />
      <SnackTypePicker value={snackType} onChange={choice.chooseType} />
      <PlantNameField control={control} choice={choice} />
      <Field label={t("Season")} summary={formatSeason(months)}>
        <MonthPicker role="checkbox" chosen={months} onPress={choice.toggleMonth} />
      </Field>
      <AccessPicker control={control} />
      {!isDirect && (
        <View onLayout={place("reason")}>
          <TextField
            control={reasonForm.control}
            name="reason"
            label={t("Reason")}
            placeholder={t("How do you know?")}
            countsTo={MAX_REASON_LENGTH}
            multiline
          />
        </View>
      )}
    </PinFormPage>
  );
}
