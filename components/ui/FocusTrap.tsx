// On a phone, Paper's modal already holds the screen reader's focus.
export { View as FocusTrap } from "react-native";
