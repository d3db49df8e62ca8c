const HELD_MS = 500;

/** Emulated touch ends a long press with a click, which would close the menu that it opened. A phone doesn't. */
export function endLongPressesQuietly(): void {
  let touchedAt = 0;
  addEventListener("touchstart", (event) => (touchedAt = event.timeStamp), true);
  addEventListener(
    "touchend",
    (event) => event.cancelable && event.timeStamp - touchedAt > HELD_MS && event.preventDefault(),
    true,
  );
}
