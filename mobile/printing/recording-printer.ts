import type { Receipt } from '@billiard-club/core';

import type { Printer } from '@/printing/printer';

/** The fake: it records what it prints, and fails while switched off. */
export class RecordingPrinter implements Printer {
  readonly printed: Receipt[] = [];
  switchedOn = true;

  async print(receipt: Receipt): Promise<void> {
    if (!this.switchedOn) throw new Error('The printer is switched off');
    this.printed.push(receipt);
  }
}
