const SLICE_MS = 6;

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs a long job, resting every few milliseconds so that touches and frames get through. */
export async function inSlices<Step>(
  steps: Iterable<Step>,
  run: (step: Step) => void,
  rest: () => Promise<void> = nextTurn,
): Promise<void> {
  let sliceStart = performance.now();
  for (const step of steps) {
    run(step);
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await rest();
    sliceStart = performance.now();
  }
}
