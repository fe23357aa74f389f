import romans from 'romans';

/** Matches where no letter or digit precedes or follows; `\b` knows ASCII letters only. */
const WORD_START = String.raw`(?<![\p{L}\d])`;
const WORD_END = String.raw`(?![\p{L}\d])`;

/** A valid Roman numeral from I to XXXIX, which covers centuries and regnal numbers. */
export const ROMAN_NUMERAL = '(?=[IVX])X{0,3}(?:IX|IV|V?I{0,3})';

/** Tags a template as a global pattern for whole words, with raw backslashes. */
export function matchWords(strings, ...values) {
  return new RegExp(`${WORD_START}(?:${String.raw(strings, ...values)})${WORD_END}`, 'gu');
}

export function parseNumeral(numeral) {
  return /^\d+$/.test(numeral) ? Number(numeral) : romans.deromanize(numeral);
}

function getContext(text, start, end) {
  return {
    previousWord: (text.slice(0, start).match(/(\p{L}+) $/u)?.[1] ?? '').toLowerCase(),
    nextWord: (text.slice(end).match(/^ (\p{L}+)/u)?.[1] ?? '').toLowerCase(),
  };
}

/**
 * Applies `[pattern, replacement]` rules in order. A replacement is a string, or a function of the
 * pattern's named groups plus the lower-case `previousWord` and `nextWord`.
 */
export function applyRules(text, rules) {
  return rules.reduce((input, [pattern, replacement]) => {
    if (typeof replacement === 'string') {
      return input.replace(pattern, replacement);
    }
    return input.replace(pattern, (match, ...rest) => {
      const [start, , groups] = rest.slice(-3);
      return replacement({ ...groups, ...getContext(input, start, start + match.length) });
    });
  }, text);
}
