import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { speakWantedLanguage } from "@/lib/language/appLanguage";
import { knownSpotsLoaded } from "@/lib/spots/knownSpots";
import { useAppFonts } from "./use-app-fonts";

void SplashScreen.preventAutoHideAsync();

/** Holds the launch screen until the fonts and what the device has stored are loaded. */
export function useAppReady(): boolean {
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = useAppFonts() && isStateLoaded;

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
