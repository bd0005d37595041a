import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { speakWantedLanguage } from "@/lib/language/appLanguage";
import { knownSpotsLoaded } from "@/lib/spots/knownSpots";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Holds the launch screen until the fonts and what the device has stored are loaded. */
export function useAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && isStateLoaded;

  useEffect(() => {
    void Promise.all([knownSpotsLoaded(), speakWantedLanguage()]).then(() =>
      setIsStateLoaded(true),
    );
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
