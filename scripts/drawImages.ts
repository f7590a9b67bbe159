// Draws every PNG under assets/.
import { chromium } from "@playwright/test";

import { getLaunchOptions } from "./chromium";
import { drawIcon, ICON_SIZE } from "./images/iconShapes";
import { BEATS, drawGrid, drawTrace, TRACE_SIZE } from "./images/traceShapes";

const IMAGES = [
  { name: "icon", size: ICON_SIZE, svg: drawIcon({ scale: 1, hasBackground: true }) },
  // Android masks an adaptive icon to its central 61%.
  { name: "adaptive-icon", size: ICON_SIZE, svg: drawIcon({ scale: 0.66 }) },
  { name: "splash-icon", size: ICON_SIZE, svg: drawIcon({ scale: 1 }) },
  { name: "traces/grid", size: TRACE_SIZE, svg: drawGrid() },
  ...Object.entries(BEATS).map(([name, beat]) => ({
    name: `traces/${name}`,
    size: TRACE_SIZE,
    svg: drawTrace(beat),
  })),
];

async function drawImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, svg } of IMAGES) {
    await page.setViewportSize(size);
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawImages();
