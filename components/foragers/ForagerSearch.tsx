import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { profilesApi } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useDebounced } from "@/hooks/use-debounced";
import { useIsOffline } from "@/hooks/use-is-offline";
import { space } from "@/lib/theme/tokens";
import { EmptyState } from "../ui/EmptyState";
import { TextBox } from "../ui/TextBox";
import { ForagerList } from "./ForagerList";

const TYPING_PAUSE_MS = 200;

export function ForagerSearch(): ReactNode {
  const isOffline = useIsOffline();
  const [text, setText] = useState("");
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  const isSearching = q !== "" && !isOffline;
  const found = useApiPages(
    profilesApi.searchForagers,
    { query: { q } },
    { enabled: isSearching, keepsPrevious: true, isKeptOffline: false },
  );

  return (
    <>
      <TextBox
        aria-label={t("Handle")}
        placeholder={t("@handle")}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        style={styles.box}
      />
      {isSearching ? (
        <ForagerList
          query={found}
          empty={{
            icon: "search-outline",
            title: t("No handle starts like that"),
            message: t("Check the spelling, or type fewer letters."),
          }}
        />
      ) : (
        <EmptyState
          icon="at-outline"
          title={t("Who are you looking for?")}
          message={
            isOffline ? t("Searching needs a connection.") : t("Type the start of their handle.")
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { marginHorizontal: space.md, marginBottom: space.xs } });
