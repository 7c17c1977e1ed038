const IDLE_MS = 5 * 60 * 1000;
const LOOK_EVERY_MS = 5000;

/** Notices five minutes without a touch. It goes by the clock, since timers stand still in the background. */
export class IdleWatch {
  private touchedAtMs = 0;
  private timer?: ReturnType<typeof setInterval>;
  private readonly now: () => number;
  private readonly onIdle: () => void;

  constructor(now: () => number, onIdle: () => void) {
    this.now = now;
    this.onIdle = onIdle;
  }

  start(): void {
    if (this.timer) return;
    this.touchedAtMs = this.now();
    this.timer = setInterval(() => this.look(), LOOK_EVERY_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  /** A touch that comes too late counts for nothing. */
  touch(): void {
    this.look();
    this.touchedAtMs = this.now();
  }

  look(): void {
    // Setting the clock back must not buy time.
    if (!this.timer || Math.abs(this.now() - this.touchedAtMs) < IDLE_MS) return;
    this.stop();
    this.onIdle();
  }
}
