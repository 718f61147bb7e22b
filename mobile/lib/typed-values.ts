export type Reading<Value> = { value: Value } | { problem: string };

const CLOCK = /^(\d{1,2})(?:[:.,h]?(\d{2}))?h?(?:([ap])\.?m?\.?)?$/;

/** Reads "1830", "18.30", "18" or "6:30 pm" as "HH:mm". "24:00" is midnight. */
export const readClock = (typed: string): Reading<string> => {
  const problem = 'Enter a time such as 18:30';
  const match = CLOCK.exec(typed.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return { problem };
  const [, hourText, minutes = '00', half] = match;
  const typedHour = Number(hourText);
  if (half && (typedHour < 1 || typedHour > 12)) return { problem };
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  if (Number(minutes) > 59 || hour * 60 + Number(minutes) > 24 * 60) return { problem };
  return { value: `${String(hour % 24).padStart(2, '0')}:${minutes}` };
};

export const readWholeNumber = (typed: string): Reading<number> => {
  const text = typed.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
  return /^[-+]?\d{1,15}$/.test(text)
    ? { value: Number(text) }
    : { problem: 'Enter a whole number, in digits only' };
};
