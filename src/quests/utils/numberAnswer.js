import { collapseWhitespace } from '../../shared/utils/text.js';

// Digits, plain or in groups of three ("1 860"), then at most a zero fraction ("18,0") or the full
// stop that a keyboard adds. "1,000" and "1.000" mean 1 in one language and 1000 in the other.
const INTEGER_PATTERN = /^([+-]?) ?(\d+|\d{1,3}(?: \d{3})+)(?:[.,]0{0,2})?$/;

/** Returns the integer in `text`, or null. */
export function parseNumberAnswer(text) {
  const normalizedText = collapseWhitespace(text.normalize('NFKC').replace(/[−–]/, '-'));
  const match = INTEGER_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, sign, digits] = match;
  const magnitude = Number(digits.replaceAll(' ', ''));
  if (!Number.isSafeInteger(magnitude)) {
    return null;
  }
  return sign === '-' ? 0 - magnitude : magnitude;
}
