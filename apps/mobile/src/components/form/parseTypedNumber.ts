const PLAIN_NUMBER = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" is fifteen hundred to some and one and a half to others.
const THOUSANDS_OR_DECIMALS = /^[-+]?[1-9]\d{0,2},\d{3}$/;

/** Null for no text, and NaN (which every schema refuses) for text that is not plainly a number. */
export function parseTypedNumber(typed: string): number | null {
  const text = typed.trim().replace('−', '-');
  if (text === '') return null;
  if (!PLAIN_NUMBER.test(text) || THOUSANDS_OR_DECIMALS.test(text)) return NaN;
  return Number(text.replace(',', '.'));
}
