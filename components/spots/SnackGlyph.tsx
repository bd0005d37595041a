import type { ReactNode } from "react";
import almond from "@/assets/glyphs/almond.svg";
import apple from "@/assets/glyphs/apple.svg";
import avocado from "@/assets/glyphs/avocado.svg";
import blackberry from "@/assets/glyphs/blackberry.svg";
import blueberry from "@/assets/glyphs/blueberry.svg";
import cherry from "@/assets/glyphs/cherry.svg";
import chestnut from "@/assets/glyphs/chestnut.svg";
import cornel from "@/assets/glyphs/cornel.svg";
import currant from "@/assets/glyphs/currant.svg";
import elderberry from "@/assets/glyphs/elderberry.svg";
import fig from "@/assets/glyphs/fig.svg";
import garlic from "@/assets/glyphs/garlic.svg";
import grape from "@/assets/glyphs/grape.svg";
import hawthorn from "@/assets/glyphs/hawthorn.svg";
import hazel from "@/assets/glyphs/hazel.svg";
import herb from "@/assets/glyphs/herb.svg";
import lemon from "@/assets/glyphs/lemon.svg";
import loquat from "@/assets/glyphs/loquat.svg";
import mango from "@/assets/glyphs/mango.svg";
import mulberry from "@/assets/glyphs/mulberry.svg";
import mushroom from "@/assets/glyphs/mushroom.svg";
import nettle from "@/assets/glyphs/nettle.svg";
import nut from "@/assets/glyphs/nut.svg";
import olive from "@/assets/glyphs/olive.svg";
import orange from "@/assets/glyphs/orange.svg";
import other from "@/assets/glyphs/other.svg";
import peach from "@/assets/glyphs/peach.svg";
import pear from "@/assets/glyphs/pear.svg";
import persimmon from "@/assets/glyphs/persimmon.svg";
import plum from "@/assets/glyphs/plum.svg";
import poisonous from "@/assets/glyphs/poisonous.svg";
import pomegranate from "@/assets/glyphs/pomegranate.svg";
import quince from "@/assets/glyphs/quince.svg";
import raspberry from "@/assets/glyphs/raspberry.svg";
import rosehip from "@/assets/glyphs/rosehip.svg";
import rowan from "@/assets/glyphs/rowan.svg";
import serviceberry from "@/assets/glyphs/serviceberry.svg";
import strawberry from "@/assets/glyphs/strawberry.svg";
import walnut from "@/assets/glyphs/walnut.svg";
import { glyphOf, type Glyph, type GlyphSubject } from "@/core/plants/glyphs";
import { Plate } from "../ui/Plate";

const DRAWINGS = {
  almond,
  apple,
  avocado,
  blackberry,
  blueberry,
  cherry,
  chestnut,
  cornel,
  currant,
  elderberry,
  fig,
  garlic,
  grape,
  hawthorn,
  hazel,
  herb,
  lemon,
  loquat,
  mango,
  mulberry,
  mushroom,
  nettle,
  nut,
  olive,
  orange,
  other,
  peach,
  pear,
  persimmon,
  plum,
  poisonous,
  pomegranate,
  quince,
  raspberry,
  rosehip,
  rowan,
  serviceberry,
  strawberry,
  walnut,
};

export function GlyphDrawing({ glyph, size }: { glyph: Glyph; size: number }): ReactNode {
  const Drawing = DRAWINGS[glyph];
  return <Drawing width={size} height={size} aria-hidden />;
}

export function SnackGlyph({ size, ...subject }: GlyphSubject & { size: number }): ReactNode {
  return (
    <Plate size={size}>{(room) => <GlyphDrawing glyph={glyphOf(subject)} size={room} />}</Plate>
  );
}
