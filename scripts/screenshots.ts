import { chromium } from "@playwright/test";
import { chromiumOptions } from "./chromium";
import { servePreview } from "./preview-server";

const PHONE = { width: 390, height: 844 };
const GAP = 16;
const SHEETS = {
  dark: ["/", "/projects", "/projects/puzzle-game", "/tasks/record-the-trailer"],
  light: ["/stats", "/time-log", "/ideas", "/settings"],
};

/** Pictures the sample workspace for the README. */
async function takeScreenshots(): Promise<void> {
  const server = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  for (const colorScheme of ["dark", "light"] as const) {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: PHONE,
      colorScheme,
      locale: "en-GB",
    });
    const pictures: string[] = [];
    for (const path of SHEETS[colorScheme]) {
      await page.goto(`${path}?sample`, { waitUntil: "networkidle" });
      pictures.push(
        `<img style="border-radius: 24px" src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`,
      );
    }
    await page.goto("about:blank");
    await page.setViewportSize({ ...PHONE, width: pictures.length * (PHONE.width + GAP) - GAP });
    await page.setContent(`<body style="margin: 0; display: flex; gap: ${GAP}px">${pictures.join("")}`);
    await page.screenshot({ path: `docs/screens-${colorScheme}.png`, omitBackground: true });
  }
  await browser.close();
  server.close();
}

void takeScreenshots();
