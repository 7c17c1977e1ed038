const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

export function retryDelayMs(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
}

/** A wait that can be cut short. A wake that comes just before the wait is not lost. */
export class Pause {
  private end?: () => void;
  private isWoken = false;

  /** Without `ms` it lasts until `wake`. */
  async wait(ms?: number): Promise<void> {
    if (!this.isWoken) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>((resolve) => {
        this.end = resolve;
        if (ms !== undefined) timer = setTimeout(resolve, ms);
      });
      clearTimeout(timer);
    }
    this.isWoken = false;
  }

  wake(): void {
    this.isWoken = true;
    this.end?.();
  }
}

/** Runs steps one after another, in the order of the calls. */
export function oneAtATime(): <T>(step: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (step) => {
    const result = last.then(step);
    last = result.catch(() => undefined);
    return result;
  };
}
