import { expect, test } from 'vitest';

import { likelyNotes } from './likely-notes';

test.each([
  ['2.50', ['5.00', '10.00', '20.00']],
  ['12.50', ['15.00', '20.00', '50.00']],
  ['20.00', ['50.00', '100.00', '200.00']],
  ['135000.00', ['150000.00', '200000.00', '500000.00']],
])('the notes offered for %s', (due, notes) => {
  expect(likelyNotes(due)).toEqual(notes);
});
