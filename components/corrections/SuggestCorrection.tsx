import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useUser } from "@/hooks/use-user";
import { Button } from "../ui/Button";

/** For all but the spot's author, who edits it. */
export function SuggestCorrection({ spot: { id, authorId } }: { spot: Spot }): ReactNode {
  const navigation = useNavigation();
  if (useUser()?.id === authorId) return null;
  return (
    <Button
      label={t("Suggest a correction")}
      icon="build-outline"
      tone="tinted"
      isCompact
      onPress={() => navigation.navigate("CorrectSpot", { id })}
    />
  );
}
