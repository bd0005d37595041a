import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const SETTINGS = {
  screenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
  reduceMotion: () => AccessibilityInfo.isReduceMotionEnabled(),
};

/** Whether one of the phone's accessibility settings is on. */
export function useAccessibility(setting: keyof typeof SETTINGS): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void SETTINGS[setting]().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener(`${setting}Changed`, setIsOn);
    return () => subscription.remove();
  }, [setting]);
  return isOn;
}
