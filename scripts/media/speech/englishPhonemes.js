// Polish IPA symbols and the nearest phoneme names of eSpeak's English voices. Other letters are
// the same in both; an empty name drops the mark. U+0303 marks a nasal vowel.
const ENGLISH_PHONEMES = {
  ˈ: "'",
  ˌ: '',
  '\u0303': 'n',
  ʲ: '',
  ɛ: 'E',
  ɔ: '0',
  ɨ: 'I',
  i: 'i:',
  u: 'u:',
  ɡ: 'g',
  ŋ: 'N',
  ɲ: 'n',
  ʃ: 'S',
  ɕ: 'S',
  ʒ: 'Z',
  ʑ: 'Z',
  x: 'h',
  ç: 'h',
};

/** Converts eSpeak's IPA for Polish words, with `_` between phonemes, to English phoneme input. */
export function convertToEnglishPhonemes(polishIpa) {
  return polishIpa
    .trim()
    .replaceAll('_', '')
    .replace(/\s+/g, ' ')
    .replace(/(ɲʲ?|ʲ)(?=[ˈˌ]?[aɛɔu])/g, '$1j')
    .replace(/./g, (symbol) => ENGLISH_PHONEMES[symbol] ?? symbol)
    .replace(/(a|E|0)j(?!'?[aE0Iiu])/g, (match, vowel) => ({ a: 'aI', E: 'eI', 0: 'OI' })[vowel])
    .replace(/aw(?!'?[aE0Iiu])/g, 'aU')
    .replace(/h(?!'?[aE0OIiue])/g, 'x');
}
