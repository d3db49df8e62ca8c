import { AxeBuilder } from "@axe-core/playwright";
import { sampleWorkspace } from "../../dev/sample/workspace";
import { expect, NOW, test } from "./fixtures";
import { doubleTextSize, findLayoutFaults } from "./layout-faults";
import { longTextWorkspace, tour } from "./tour";

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.slow();

/** A list takes a few frames to settle after its rows change size. */
const expectNone = (find, place) =>
  expect.configure({ soft: true }).poll(find, { message: place, timeout: 3000 }).toEqual([]);

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing serious on any ${colorScheme} screen or dialog`, async ({ page, me }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, me, sampleWorkspace(NOW), async (place) => {
      await page.clock.runFor(300);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
          place,
        )
        .toEqual([]);
    });
  });
}

for (const [name, width, height, hasLargeText] of [
  ["320 px", 320, 568],
  ["tablet width", 1024, 1366],
  ["200% text", 390, 844, true],
]) {
  test(`nothing clips, overlaps or is too small to tap at ${name}, with the longest text`, async ({
    page,
    me,
  }) => {
    await page.setViewportSize({ width, height });
    await tour(page, me, longTextWorkspace(), async (place) => {
      await page.clock.runFor(300);
      await expectNone(async () => {
        if (hasLargeText) await page.evaluate(doubleTextSize);
        return page.evaluate(findLayoutFaults);
      }, place);
    });
  });
}
