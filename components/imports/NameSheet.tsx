import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { LEAVE_OUT } from "@/core/importedNames";
import { plantLabel } from "@/core/plants/catalogue";
import { SNACK_TYPES, snackLabel } from "@/core/snacks";
import { suggestedPlants } from "@/lib/imports/nameSuggestions";
import { PlantRow } from "../plants/PlantRow";
import { SnackGlyph } from "../spots/SnackGlyph";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { TextBox } from "../ui/TextBox";

interface NameSheetProps {
  name: string;
  onAnswer: (answer: string) => void;
  onClose: () => void;
}

export function NameSheet({ name, onAnswer, onClose }: NameSheetProps): ReactNode {
  const [search, setSearch] = useState("");
  const plants = suggestedPlants(name, search);
  return (
    <Sheet
      isOpen
      title={t("What is “{name}”?", { name })}
      onClose={onClose}
      footer={
        <Button label={t("Leave it out")} tone="tinted" onPress={() => onAnswer(LEAVE_OUT)} />
      }
    >
      <TextBox
        aria-label={t("Search for a plant")}
        placeholder={t("Search for a plant")}
        autoComplete="off"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {plants.length > 0 && (
        <View role="group" aria-label={t("Suggested plants")}>
          {plants.map((plant) => (
            <PlantRow
              key={plant.id}
              plant={{ ...plant, name: plantLabel(plant) }}
              onPress={() => onAnswer(plant.id)}
            />
          ))}
        </View>
      )}
      <Field label={t("Or only its type")}>
        <Row role="radiogroup" aria-label={t("Or only its type")} wraps>
          {SNACK_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={snackLabel(type)}
              leading={<SnackGlyph snackType={type} size={18} />}
              isChosen={false}
              onPress={() => onAnswer(type)}
            />
          ))}
        </Row>
      </Field>
    </Sheet>
  );
}
