const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Length as limits count it: Unicode code points, after trimming. */
export const textLength = (text) => text.trim().replace(SURROGATE_PAIRS, '_').length;

export const isBlank = (text) => !/\S/.test(text);

/** The start of the first line that holds anything, short enough to lay out cheaply. */
export const firstLine = (text) => /\S.{0,160}/u.exec(text)?.[0] ?? '';

// Letters whose accent Unicode does not separate, and the quotes that phone keyboards curl.
const PLAIN_FORMS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const ACCENTS = '\\u0300-\\u036f\\u0591-\\u05bd\\u064b-\\u065f';
const ORNAMENTS = new RegExp(`[${ACCENTS}${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]/;

/** Text as search compares it: without letter case or accents. */
export function foldText(text) {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower.normalize('NFD').replace(ORNAMENTS, (letter) => PLAIN_FORMS[letter] ?? '');
}
