import { t } from "./i18n";
import { withFewBreaks } from "./text";

interface Described {
  description: string;
}

/** An import stores this sentence in English, and finds its trees again by it. */
const LISTING = /^Listed in a tree inventory as (.+)\.$/;

/** The botanical name under which an imported tree is listed. */
function listedNameOf({ description }: Described): string | undefined {
  return LISTING.exec(description)?.[1];
}

/** A spot's description as it is shown. An imported tree's is in the reader's language. */
export function descriptionOf(spot: Described): string {
  const name = listedNameOf(spot);
  return name
    ? t("Listed in a tree inventory as {name}.", { name })
    : withFewBreaks(spot.description);
}

/** For a row's one line, where an imported tree's sentence would be cut off before its name. */
export function briefDescriptionOf(spot: Described): string {
  return listedNameOf(spot) ?? spot.description;
}
