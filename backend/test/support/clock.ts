/** Follows real time, shifted, until it is frozen. */
export class TestClock {
  #offsetMs = 0;
  #frozenAt?: number;

  now = (): Date => new Date(this.#frozenAt ?? Date.now() + this.#offsetMs);

  /** Stops the clock at `time`; `advance` then moves it exactly. */
  freeze(time: Date | string | number = this.now()): void {
    this.#frozenAt = new Date(time).getTime();
  }

  /** Moves the clock to `time`, from where it keeps ticking. */
  runFrom(time: Date | string | number = this.now()): void {
    this.#offsetMs = new Date(time).getTime() - Date.now();
    this.#frozenAt = undefined;
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    const stepMs = (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    if (this.#frozenAt === undefined) this.#offsetMs += stepMs;
    else this.#frozenAt += stepMs;
  }
}
