import sharp from "sharp";
import { lightColors as colors } from "@/lib/theme/colors";

const CLEAR = "#00000000";

/** `logoShare` keeps the logo inside the part that each platform's mask leaves. */
const PICTURES = [
  { name: "assets/brand/icon", size: 1024, logoShare: 0.78, background: colors.page },
  { name: "assets/brand/adaptive-icon", size: 1024, logoShare: 0.54, background: CLEAR },
  { name: "assets/brand/splash", size: 512, logoShare: 0.9, background: CLEAR },
  { name: "assets/brand/favicon", size: 64, logoShare: 1, background: CLEAR },
  { name: "public/icons/192", size: 192, logoShare: 0.78, background: colors.page },
  { name: "public/icons/512", size: 512, logoShare: 0.78, background: colors.page },
  { name: "public/icons/maskable", size: 512, logoShare: 0.62, background: colors.page },
];

for (const { name, size, logoShare, background } of PICTURES) {
  const logo = await sharp("assets/brand/logo.svg", { density: 1200 })
    .resize(Math.round(size * logoShare))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: logo }])
    .png()
    .toFile(`${name}.png`);
}

// Android draws only the outline of this one.
await sharp("assets/glyphs/plum.svg", { density: 600 })
  .resize(96)
  .linear(0, 255)
  .toFile("assets/brand/notification-icon.png");
