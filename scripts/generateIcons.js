// Derives the app's icons from app/assets/mark.svg.
import path from "node:path";
import palette from "open-color/open-color.json" with { type: "json" };
import sharp from "sharp";

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, "../app/assets");
const BRAND_COLOR = palette.blue[9];
const TRANSPARENT = "#ffffff00";

const ICONS = [
  { name: "icon", size: 1024, markSize: 760, background: BRAND_COLOR },
  // Android masks everything outside the central 61%.
  { name: "adaptive-icon", size: 1024, markSize: 580, background: TRANSPARENT },
  { name: "favicon", size: 64, markSize: 56, background: BRAND_COLOR },
  { name: "mark", size: 288, markSize: 288, background: TRANSPARENT },
];

for (const { name, size, markSize, background } of ICONS) {
  const mark = await sharp(path.join(ASSETS_DIRECTORY, "mark.svg"))
    .resize(markSize)
    .toBuffer();
  await sharp({
    create: { width: size, height: size, channels: 4, background },
  })
    .composite([{ input: mark }])
    .toFile(path.join(ASSETS_DIRECTORY, `${name}.png`));
}
