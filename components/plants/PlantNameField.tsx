import { useState, type ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { t } from "@/core/i18n";
import { plantLabel, type Plant } from "@/core/plants/catalogue";
import { searchPlants } from "@/core/plants/plantNames";
import { plantOfSpot } from "@/core/plants/spotPlant";
import type { PlantChoice } from "@/hooks/spotForm/use-plant-choice";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { TextField } from "../ui/TextField";
import { PlantRow } from "./PlantRow";
import { PoisonNotice } from "./PoisonNotice";

const MAX_SUGGESTIONS = 4;

interface PlantNameFieldProps {
  control: Control<SpotDraft>;
  choice: PlantChoice;
}

/** Free text, with the catalogue's plants offered as it is typed. A whole name needs no tap. */
export function PlantNameField({ control, choice }: PlantNameFieldProps): ReactNode {
  const styles = useStyles();
  const [plantId, plantName] = useWatch({ control, name: ["plantId", "plantName"] });
  // Closing on blur would take a suggestion from under the finger that is tapping it.
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = isSuggesting ? searchPlants(plantName ?? "").slice(0, MAX_SUGGESTIONS) : [];

  const choose = (plant: Plant): void => {
    setIsSuggesting(false);
    choice.choosePlant(plant);
    Keyboard.dismiss();
  };

  return (
    <View style={styles.field}>
      <TextField
        control={control}
        name="plantName"
        label={t("Plant name")}
        summary={plantOfSpot({ plantId, plantName })?.botanicalName ?? t("Optional")}
        placeholder={t("Such as Walnut or Wild garlic")}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => {
          setIsSuggesting(true);
          choice.typeName(text);
        }}
        onSubmitEditing={() => setIsSuggesting(false)}
      />
      <PoisonNotice spot={{ plantId, plantName }} />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t("Suggested plants")} style={styles.suggestions}>
          {suggestions.map((plant) => (
            <PlantRow
              key={plant.id}
              plant={{ ...plant, name: plantLabel(plant) }}
              onPress={() => choose(plant)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 8 },
  suggestions: {
    paddingVertical: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
