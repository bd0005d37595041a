import { useState, type ReactNode } from "react";
import { LANGUAGES, t, type Language } from "@/core/i18n";
import { showToast } from "@/lib/feedback/toast";
import { chooseLanguage, deviceLanguage, useLanguageChoice } from "@/lib/language/appLanguage";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { MenuSheet } from "../ui/MenuSheet";

/** Each in itself, so that someone lost in another language finds their own. */
const NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
  pt: "Português",
};

function nameOf(choice: Language | null): string {
  return choice
    ? NAMES[choice]
    : t("As on this device ({language})", { language: NAMES[deviceLanguage()] });
}

function choose(choice: Language | null): void {
  chooseLanguage(choice).catch(() =>
    showToast(t("That language needs a connection the first time."), "danger"),
  );
}

export function LanguageChoice(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { choice: chosen } = useLanguageChoice();
  return (
    <MenuGroup>
      <MenuRow
        icon="language-outline"
        title={t("Language")}
        subtitle={nameOf(chosen)}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={t("Language")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[null, ...LANGUAGES].map((choice) => ({
          icon: choice === chosen ? "radio-button-on" : "radio-button-off",
          title: nameOf(choice),
          subtitle: choice === chosen ? t("In use") : undefined,
          onPress: () => choose(choice),
        }))}
      />
    </MenuGroup>
  );
}
