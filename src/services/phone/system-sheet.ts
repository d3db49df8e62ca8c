let isSheetOpen = false;

/** The system refuses a second share sheet or picker, so the second of a double tap is dropped. */
export async function withSystemSheet<Result>(show: () => Promise<Result>): Promise<Result | null> {
  if (isSheetOpen) return null;
  isSheetOpen = true;
  return show().finally(() => (isSheetOpen = false));
}
