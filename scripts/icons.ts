import { chromium } from "@playwright/test";
import { GRADIENTS } from "@/theme/tokens";
import { chromiumOptions } from "./chromium";

const SIZE = 1024;

const stops = GRADIENTS.header.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
const sky = (radius: number): string =>
  `<linearGradient id="sky" x2="1" y2="1">${stops.join("")}</linearGradient>
   <rect width="100" height="100" rx="${radius}" fill="url(#sky)"/>`;

/** A setting sun with a tick cut out of it. */
const sun = (scale: number): string =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -51)" stroke-linecap="round" stroke-linejoin="round">
     <mask id="tick">
       <rect width="100" height="100" fill="white"/>
       <path d="M39.5 43.5l7.5 7.5 14-15" fill="none" stroke="black" stroke-width="5.5"/>
     </mask>
     <path d="M24.4 60a27.5 27.5 0 1 1 51.2 0z" fill="white" mask="url(#tick)"/>
     <path d="M20 67.5h60M35 77h30" stroke="white" stroke-width="5"/>
   </g>`;

const PICTURES = {
  icon: sky(0) + sun(1),
  splash: sky(50) + sun(0.88),
  "adaptive-background": sky(0),
  // Android crops an adaptive icon to its middle two thirds.
  "adaptive-foreground": sun(0.66),
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${picture}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
