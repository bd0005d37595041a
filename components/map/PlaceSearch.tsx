import { useEffect, useRef, useState, type ReactNode } from "react";
import { TextInput, View } from "react-native";
import { MAX_PLACE_QUERY_LENGTH, type Place } from "@/core/api/places";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { usePlaceSearch } from "@/hooks/map/use-place-search";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useSteadyHandler } from "@/hooks/use-steady";
import type { SearchResult } from "@/lib/map/searchResults";
import { themedStyles, useColors } from "@/lib/theme/theme";
import { radii, shadows, space, textStyles, TOUCH_SIZE } from "@/lib/theme/tokens";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";
import { PlaceResults } from "./PlaceResults";

interface PlaceSearchProps {
  onChoose: (place: Place) => void;
  /** With this, it finds plants too. */
  onChoosePlant?: (plantId: string) => void;
  /** Places near here come first. */
  near?: LatLng | null;
  /** Takes the keyboard the first time this is true. */
  isReady?: boolean;
  /** A control inside the field, which Clear replaces while there is text. */
  trailing?: ReactNode;
  /** A control next to the field. */
  beside?: ReactNode;
  /** Stands under the field, and gives way to the results. */
  children?: ReactNode;
}

export function PlaceSearch({
  onChoose,
  onChoosePlant,
  near,
  isReady,
  trailing,
  beside,
  children,
}: PlaceSearchProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const [isFocused, setIsFocused] = useState(false);
  const text = isOffline ? "" : typed;
  const search = usePlaceSearch(text, near, onChoosePlant !== undefined);
  // Short enough to fit beside the filter button on a narrow phone.
  const hint = onChoosePlant ? t("Place or plant") : t("Search a place");
  const label = onChoosePlant ? t("Search a place or plant") : t("Search a place");

  const wasReady = useRef(false);
  useEffect(() => {
    if (!isReady || wasReady.current) return;
    wasReady.current = true;
    field.current?.focus();
  }, [isReady]);

  const choose = (result: SearchResult): void => {
    setTyped("");
    field.current?.blur();
    if ("kind" in result) onChoose(result);
    else onChoosePlant?.(result.id);
  };

  // Enter may come before the results do. It then waits for them, unless the text changes.
  const enteredText = useRef<string>(undefined);
  const takeFirst = useSteadyHandler(() => {
    const isEntered = enteredText.current === text;
    if (isEntered && search.isSearching) return;
    enteredText.current = undefined;
    if (isEntered && search.results?.[0]) choose(search.results[0]);
  });
  useEffect(() => takeFirst(), [text, search.isSearching, takeFirst]);
  const enter = (): void => {
    enteredText.current = text;
    takeFirst();
  };

  return (
    <View style={styles.search}>
      <Row gap={space.sm}>
        <Row gap={0} style={[styles.field, isFocused && styles.focused]}>
          {search.isSearching ? (
            <Spinner size={20} />
          ) : (
            <Icon name="search-outline" color={isOffline ? "softInk" : "action"} />
          )}
          <TextInput
            ref={field}
            role="searchbox"
            aria-label={label}
            aria-disabled={isOffline}
            placeholder={isOffline ? t("Search needs a signal") : hint}
            placeholderTextColor={colors.softInk}
            cursorColor={colors.action}
            value={text}
            onChangeText={setTyped}
            onSubmitEditing={enter}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && setTyped("")}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            editable={!isOffline}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            enterKeyHint="search"
            autoComplete="off"
            autoCorrect={false}
            style={styles.input}
          />
          {text ? (
            <IconButton
              icon="close-circle"
              label={t("Clear search")}
              color="softInk"
              onPress={() => setTyped("")}
            />
          ) : (
            trailing
          )}
        </Row>
        {beside}
      </Row>
      {search.results || search.error ? (
        <PlaceResults text={text} search={search} onChoose={choose} />
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  search: { flexShrink: 1, pointerEvents: "box-none" },
  field: {
    flex: 1,
    paddingLeft: 11,
    borderRadius: radii.floating,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    color: colors.ink,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
