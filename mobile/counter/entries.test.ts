import { expect, it } from 'vitest';

import { assertNotPaidInAttention } from '@/counter/entries';

const sale = (sessionId?: string) => ({ type: 'sale', body: { sessionId } }) as never;
const refused = (sessionId?: string) => ({ command: sale(sessionId), refusal: {} }) as never;

it('refuses a second payment of a bill whose first waits in Needs attention', () => {
  expect(() => assertNotPaidInAttention(sale('a'), [refused('a')])).toThrow('Needs attention');
  expect(() => assertNotPaidInAttention(sale('b'), [refused('a')])).not.toThrow();
  expect(() => assertNotPaidInAttention(sale(), [refused()])).not.toThrow();
});
