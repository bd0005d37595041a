import sharp from "sharp";

export function plainPicture(width = 40, height = 30, background = "purple") {
  return sharp({ create: { width, height, channels: 3, background } });
}
