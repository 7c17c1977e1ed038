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
