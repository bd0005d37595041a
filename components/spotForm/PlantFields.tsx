import { useState, type ReactNode } from "react";
import { useController, useWatch, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { DESCRIPTION_LENGTH } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { formatSeason } from "@/core/seasons";
import { yieldLabels, YIELDS, type Yield } from "@/core/snacks";
import { usePlantChoice } from "@/hooks/spotForm/use-plant-choice";
import type { ErrorScroll } from "@/hooks/use-error-scroll";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { PlantNameField } from "../plants/PlantNameField";
import { YieldBars } from "../spots/YieldBars";
import { Field } from "../ui/Field";
import { MonthPicker } from "../ui/MonthPicker";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";
import { SnackTypePicker } from "./SnackTypePicker";

const yieldSegments = (): Segment<Yield>[] =>
  YIELDS.map((size) => ({
    value: size,
    label: yieldLabels()[size],
    icon: (color) => <YieldBars size={size} color={color} />,
  }));

const TWO_LINES_HEIGHT = 70;

interface PlantFieldsProps {
  form: UseFormReturn<SpotDraft>;
  isNew: boolean;
  place: ErrorScroll["place"];
  /** Stands above the yield and season, so that it is seen before saving. */
  children: ReactNode;
}

/** What grows there: type, plant, description, yield and season. */
export function PlantFields({ form, isNew, place, children }: PlantFieldsProps): ReactNode {
  const { control } = form;
  const snackType = useController({ control, name: "snackType" });
  const { value: size, onChange: setSize } = useController({ control, name: "yield" }).field;
  const months = useWatch({ control, name: "seasonMonths" });
  const choice = usePlantChoice(form, isNew);
  const [textHeight, setTextHeight] = useState(0);

  return (
    <>
      <View onLayout={place("snackType")}>
        <SnackTypePicker
          value={snackType.field.value}
          onChange={choice.chooseType}
          error={snackType.fieldState.error?.message}
        />
      </View>
      <View onLayout={place("plantName")}>
        <PlantNameField control={control} choice={choice} />
      </View>
      <View onLayout={place("description")}>
        <TextField
          control={control}
          name="description"
          label={t("Description")}
          placeholder={t("Where exactly is it, and how is the picking?")}
          countsTo={DESCRIPTION_LENGTH.max}
          multiline
          // A browser's text box does not grow by itself.
          onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
          style={{ minHeight: Math.max(TWO_LINES_HEIGHT, textHeight) }}
        />
      </View>
      {children}
      <Field label={t("Yield")}>
        <SegmentedControl
          label={t("Yield")}
          segments={yieldSegments()}
          value={size}
          onChange={setSize}
        />
      </Field>
      <Field label={t("Season")} summary={formatSeason(months)}>
        <MonthPicker role="checkbox" chosen={months} onPress={choice.toggleMonth} />
      </Field>
    </>
  );
}
