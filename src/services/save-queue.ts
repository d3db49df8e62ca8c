/** Just over a frame, so a change is painted before it is saved. */
const PAINT_MS = 20;
const RETRY_MS = 10_000;

type Save = (rest: () => Promise<void>) => Promise<void>;

/** Runs saves one at a time. Changes made meanwhile go into the next, and a failed save is tried again. */
export class SaveQueue {
  private hasChanges = false;
  private isHurried = false;
  private running: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private endRest: (() => void) | undefined;

  constructor(
    private readonly save: Save,
    private readonly onResult: (saved: boolean) => void,
  ) {}

  noteChange(): void {
    this.hasChanges = true;
    this.startAfter(PAINT_MS);
  }

  /** Android stops timers once the app leaves the front, so from here on no save rests. */
  async flush(): Promise<boolean> {
    this.isHurried = true;
    this.endRest?.();
    await this.running;
    const saved = await this.start();
    this.isHurried = false;
    return saved;
  }

  private startAfter(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.start(), delay);
  }

  private start(): Promise<boolean> {
    clearTimeout(this.timer);
    return (this.running ??= this.drain().finally(() => (this.running = null)));
  }

  private async drain(): Promise<boolean> {
    while (this.hasChanges) {
      this.hasChanges = false;
      try {
        await this.save(() => this.rest());
      } catch {
        this.hasChanges = true;
        this.startAfter(RETRY_MS);
        this.onResult(false);
        return false;
      }
      this.onResult(true);
    }
    return true;
  }

  private rest(): Promise<void> {
    if (this.isHurried) return Promise.resolve();
    return new Promise((resolve) => setTimeout((this.endRest = resolve), 0));
  }
}
