import type { Printer } from '@/printing/printer';

/** A printer takes one connection, and two receipts sent together would interleave. */
export const oneAtATime = (printer: Printer): Printer => {
  let last: Promise<unknown> = Promise.resolve();
  return {
    print: (receipt) => {
      const job = last.then(() => printer.print(receipt));
      last = job.catch(() => undefined);
      return job;
    },
  };
};
