// Draws the map's marker images. Each is centered on its point, and the map adds the text.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { ROOT_DIRECTORY } from "./paths.mjs";

const TOKENS_PATH = path.join(
  ROOT_DIRECTORY,
  "src/constants/designTokens.json",
);
const { colors } = JSON.parse(await readFile(TOKENS_PATH, "utf8"));

const GREEN = colors.accent.DEFAULT;
const AMBER = colors.rating.DEFAULT;
const BLACK = colors.surface.inverse;
const WHITE = colors.surface.DEFAULT;
const SHADOW_MARGIN = 6;
const SUFFIXES_BY_SCALE = { 1: "", 2: "@2x", 3: "@3x" };

const drawHouse = (centerX) => `
  <path transform="translate(${centerX - 6.5} -6.75) scale(0.55)"
    d="M3 9l9-7 9 7v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM9 22V12h6v10"
    fill="none" stroke="${WHITE}" stroke-width="2.6" stroke-linejoin="round"/>`;

const drawStar = (centerX, color) => `
  <path transform="translate(${centerX - 6.5} -6.5) scale(0.55)"
    d="M12 2.5l2.9 6.1 6.6.9-4.8 4.7 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.7 6.6-.9z"
    fill="${color}" stroke="${color}" stroke-width="1.5" stroke-linejoin="round"/>`;

const drawPill = (width, color, icons) => ({
  width,
  height: 30,
  content: `
    <rect x="${1 - width / 2}" y="-14" width="${width - 2}" height="28" rx="14"
      fill="${color}" stroke="${WHITE}" stroke-width="2" filter="url(#shadow)"/>${icons}`,
});

const drawRing = (color) => ({
  width: 40,
  height: 40,
  content: `<circle r="18.5" fill="${WHITE}" stroke="${color}" stroke-width="3" filter="url(#shadow)"/>`,
});

const DRAWINGS = {
  reviewed: drawPill(60, AMBER, drawStar(-14, BLACK)),
  visited: drawPill(62, GREEN, drawHouse(-14)),
  unscored: drawPill(36, GREEN, drawHouse(0)),
  visitedAndReviewed: drawPill(78, BLACK, drawHouse(-22) + drawStar(-6, AMBER)),
  group: drawRing(AMBER),
  visitedGroup: drawRing(GREEN),
  userPosition: {
    width: 36,
    height: 36,
    content: `
      <circle r="18" fill="${colors.position}" opacity="0.16"/>
      <circle r="7" fill="${colors.position}" stroke="${WHITE}" stroke-width="3"/>`,
  },
  selection: {
    width: 36,
    height: 88,
    content: `
      <path d="M0 0C-9-8-17-16-17-26a17 17 0 0 1 34 0C17-16 9-8 0 0z"
        fill="${GREEN}" stroke="${WHITE}" stroke-width="2" filter="url(#shadow)"/>
      <circle cy="-26" r="5.5" fill="none" stroke="${WHITE}" stroke-width="3"/>`,
  },
};

const buildSvg = (drawing) => {
  const width = drawing.width + 2 * SHADOW_MARGIN;
  const height = drawing.height + 2 * SHADOW_MARGIN;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="1.5" stdDeviation="1.75" flood-opacity="0.22"/>
      </filter>
      ${drawing.content}
    </svg>`;
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  for (const [scale, suffix] of Object.entries(SUFFIXES_BY_SCALE)) {
    const options = {
      fitTo: { mode: "zoom", value: Number(scale) },
      font: { loadSystemFonts: false },
    };
    await writeFile(
      path.join(ROOT_DIRECTORY, "assets/markers", `${name}${suffix}.png`),
      new Resvg(buildSvg(drawing), options).render().asPng(),
    );
  }
}
