/** The server's time as last learnt, plus the time that has passed on the device. */
export class ServerClock {
  offsetMs = 0;
  #latestMs = 0;

  constructor(private readonly deviceTimeMs: () => number) {}

  learn(serverTime: string): void {
    this.#latestMs = Date.parse(serverTime);
    this.offsetMs = this.#latestMs - this.deviceTimeMs();
  }

  restore(offsetMs: number, latestMs: number): void {
    this.offsetMs = offsetMs;
    this.#latestMs = latestMs;
  }

  nowMs(): number {
    const deviceMs = this.deviceTimeMs();
    // A phone whose clock is set back carries on from where it was.
    this.offsetMs = Math.max(this.offsetMs, this.#latestMs - deviceMs);
    this.#latestMs = deviceMs + this.offsetMs;
    return this.#latestMs;
  }

  now(): string {
    return new Date(this.nowMs()).toISOString();
  }
}
