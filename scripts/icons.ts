import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";

export const ICON_CODES = require(`${ICONS}/glyphmaps/Ionicons.json`) as Record<string, number>;
export const ICON_FONT = {
  family: "Ionicons",
  file: require.resolve(`${ICONS}/Fonts/Ionicons.ttf`),
};
