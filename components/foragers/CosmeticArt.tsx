import type { ReactNode } from "react";
import type { SvgProps } from "react-native-svg";
import autumnHazel from "@/assets/cosmetics/autumn-hazel.svg";
import brambleRing from "@/assets/cosmetics/bramble-ring.svg";
import busyBee from "@/assets/cosmetics/busy-bee.svg";
import daisyChain from "@/assets/cosmetics/daisy-chain.svg";
import earlyRiser from "@/assets/cosmetics/early-riser.svg";
import firstSprout from "@/assets/cosmetics/first-sprout.svg";
import fullBasket from "@/assets/cosmetics/full-basket.svg";
import goldenLaurel from "@/assets/cosmetics/golden-laurel.svg";
import goldenPlum from "@/assets/cosmetics/golden-plum.svg";
import hedgerowRoyal from "@/assets/cosmetics/hedgerow-royal.svg";
import jamMaker from "@/assets/cosmetics/jam-maker.svg";
import moonlit from "@/assets/cosmetics/moonlit.svg";
import orchardKeeper from "@/assets/cosmetics/orchard-keeper.svg";
import plumBlossom from "@/assets/cosmetics/plum-blossom.svg";
import willowWreath from "@/assets/cosmetics/willow-wreath.svg";
import windfallFinder from "@/assets/cosmetics/windfall-finder.svg";
import { findCosmetic } from "@/core/cosmetics";

const ARTWORK = {
  "autumn-hazel": autumnHazel,
  "bramble-ring": brambleRing,
  "busy-bee": busyBee,
  "daisy-chain": daisyChain,
  "early-riser": earlyRiser,
  "first-sprout": firstSprout,
  "full-basket": fullBasket,
  "golden-laurel": goldenLaurel,
  "golden-plum": goldenPlum,
  "hedgerow-royal": hedgerowRoyal,
  "jam-maker": jamMaker,
  moonlit,
  "orchard-keeper": orchardKeeper,
  "plum-blossom": plumBlossom,
  "willow-wreath": willowWreath,
  "windfall-finder": windfallFinder,
};

interface CosmeticArtProps extends Pick<SvgProps, "style"> {
  id: string | null;
  size: number;
}

/** Draws nothing for a cosmetic that is newer than this app. */
export function CosmeticArt({ id, size, style }: CosmeticArtProps): ReactNode {
  const cosmetic = findCosmetic(id);
  if (!cosmetic) return null;
  const Artwork = ARTWORK[cosmetic.id];
  return <Artwork width={size} height={size} style={style} testID={cosmetic.id} aria-hidden />;
}
