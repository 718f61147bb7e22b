import { afterAll, describe, expect, it, vi } from 'vitest';

import cases from './fixtures/billing-cases.json';

afterAll(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Europe/London', 'America/Chicago', 'Australia/Lord_Howe'])(
  'on a device in %s',
  (zone) => {
    it('prices every reference case', async () => {
      vi.stubEnv('TZ', zone);
      vi.resetModules();
      const { computeBill } = await import('../src');
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
      expect(cases).toHaveLength(105);
      for (const { name, input, expected } of cases) {
        expect(computeBill(input), name).toMatchObject(expected);
      }
    });
  },
);
