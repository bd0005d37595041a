import Ionicons from "@expo/vector-icons/Ionicons";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import googleLogo from "@iconify-icons/logos/google-icon";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, Text } from "react-native";
import { SvgXml } from "react-native-svg";
import type { ProviderName } from "@/core/api/socialSignIn";
import { t } from "@/core/i18n";
import { useScheme } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { Touchable } from "../ui/Touchable";

/** Each maker lays down its button's words, colours, typeface and logo, and checks them in review. */
const BRANDS = {
  apple: {
    label: () => t("Continue with Apple"),
    light: { backgroundColor: "#000000", borderColor: "#000000", color: "#FFFFFF" },
    dark: { backgroundColor: "#FFFFFF", borderColor: "#FFFFFF", color: "#000000" },
  },
  google: {
    label: () => t("Continue with Google"),
    light: { backgroundColor: "#FFFFFF", borderColor: "#747775", color: "#1F1F1F" },
    dark: { backgroundColor: "#131314", borderColor: "#8E918F", color: "#E3E3E3" },
  },
};

const LOGO_SIZE = 20;
const GOOGLE_LOGO = `<svg viewBox="0 0 ${googleLogo.width} ${googleLogo.height}">${googleLogo.body}</svg>`;

interface ProviderButtonProps {
  provider: ProviderName;
  disabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  disabled,
  isBusy,
  onPress,
}: ProviderButtonProps): ReactNode {
  const [hasRoboto] = useFonts({ Roboto_500Medium });
  const { color, ...frame } = BRANDS[provider][useScheme()];
  const label = BRANDS[provider].label();
  const logo =
    provider === "apple" ? (
      <Ionicons name="logo-apple" size={LOGO_SIZE} color={color} aria-hidden />
    ) : (
      <SvgXml xml={GOOGLE_LOGO} width={LOGO_SIZE} height={LOGO_SIZE} aria-hidden />
    );
  const typeface = provider === "google" && hasRoboto ? styles.roboto : styles.system;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => isBusy || onPress()}
      style={[styles.button, frame]}
    >
      {isBusy ? <ActivityIndicator size={LOGO_SIZE} color={color} aria-hidden /> : logo}
      <Text style={[styles.label, typeface, { color }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // Apple wants its title at 43% of the button's height.
  label: { flexShrink: 1, fontSize: 19, textAlign: "center" },
  system: { fontWeight: "500" },
  roboto: { fontFamily: "Roboto_500Medium", fontSize: 17 },
});
