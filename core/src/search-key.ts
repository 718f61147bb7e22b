// Letters that Unicode does not take apart into a base and a mark.
const PLAIN_LETTERS: Record<string, string> = { đ: 'd', ð: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss' };

/** Text as it is compared in a search: no case, accents or stray spaces. */
export const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đðłøıß]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

export const matchesSearch = (text: string, search: string): boolean => {
  const key = searchKey(text);
  return searchKey(search)
    .split(' ')
    .every((word) => key.includes(word));
};

/**
 * The digits to look for in stored numbers, or null when the search is not a number. Leading zeros
 * are a trunk or international prefix, which stored numbers lack.
 */
export const phoneSearchDigits = (search: string): string | null => {
  const text = search.normalize('NFKC').replace('(0)', '');
  if (!/^[\d\s()+./-]+$/.test(text)) return null;
  return text.replace(/\D/g, '').replace(/^0+/, '') || null;
};
