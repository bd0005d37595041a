import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { MenuRow } from "../ui/MenuRow";

export function ImportRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="enter-outline"
      title={t("Import my spots")}
      onPress={() => navigation.navigate("Imports")}
    />
  );
}
