import { everyKind, file } from "../support/records";

export const DAMAGED_WITH_SNAPSHOT = {
  "duskwork.json": '{"schemaVersion":1,"proj',
  "duskwork-daily-2027-01-06-1799226000000_1_2_1_1_1.json": JSON.stringify(file(everyKind())),
};

/** Makes every write fail, until the function that it returns is called. */
export async function fillDisk(page) {
  await page.evaluate(() => {
    window.realWrite = FileSystemWritableFileStream.prototype.write;
    FileSystemWritableFileStream.prototype.write = async function () {
      await this.abort();
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  return () => page.evaluate(() => void (FileSystemWritableFileStream.prototype.write = window.realWrite));
}
