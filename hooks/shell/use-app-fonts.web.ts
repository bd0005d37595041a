import cyrillic from "@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2";
import greek from "@fontsource-variable/inter/files/inter-greek-wght-normal.woff2";
import latinExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import vietnamese from "@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2";
import { Asset } from "expo-asset";

const WEIGHTS = {
  Inter_400Regular: "400",
  Inter_600SemiBold: "600",
  Inter_700Bold: "700",
  Inter_800ExtraBold: "800",
};

/** A browser fetches a file only for a character in its range, and looks in the last one first. */
const SCRIPTS = [
  { file: cyrillic, unicodeRange: "U+400-4FF" },
  { file: greek, unicodeRange: "U+370-3FF" },
  { file: vietnamese, unicodeRange: "U+1EA0-1EF9" },
  { file: latinExtended, unicodeRange: "U+100-36F, U+1E00-1E9F" },
  { file: latin, unicodeRange: "U+0-10FFFF" },
];

for (const [family, weight] of Object.entries(WEIGHTS)) {
  for (const { file, unicodeRange } of SCRIPTS) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { weight, unicodeRange, display: "swap" }));
  }
  // Without it, the system's font stays.
  document.fonts.load(`1em ${family}`).catch(() => {});
}

/** A browser draws text at once, and changes its font when Inter arrives. */
export function useAppFonts(): boolean {
  return true;
}
