import { maxBy } from 'es-toolkit/array';
import { collapseWhitespace } from '../../../src/shared/utils/text.js';
import { expandEnglishText } from './englishText.js';
import { expandPolishText } from './polishText.js';

const POLISH_SPELLING = /[ąćęłńóśźż]|cz|sz|rz|dz|(?:[eo]w[aoe]|[csn]k[ai]e?|iec|[cjnwz]ice|ajny)$/i;
const POLISH_ENDING = /^(|[aeiuyąę]|i?em|m|e?go|e?mu|ie|ow\p{Ll}+|ów|om|ami|ach)$/u;
const WORD = /\p{L}+/gu;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Respells the longest listed name that `word` starts with, and keeps its inflectional ending. */
function respellForPolish(word, pronunciations) {
  const respellings = { ...pronunciations.respellings, ...pronunciations.polish_respellings };
  const names = Object.keys(respellings).filter(
    (name) => word.startsWith(name) && POLISH_ENDING.test(word.slice(name.length)),
  );
  const name = maxBy(names, ({ length }) => length);
  return name ? respellings[name] + word.slice(name.length) : word;
}

/** Wraps `word` in braces if the English voice must read it by Polish spelling rules. */
function respellForEnglish(word, { respellings, polish_words: polishWords }) {
  if (Object.hasOwn(respellings, word)) {
    return `{${respellings[word]}}`;
  }
  const isPolishName = /^\p{Lu}/u.test(word) && POLISH_SPELLING.test(word);
  return isPolishName || polishWords.includes(word) ? `{${word}}` : word;
}

const LANGUAGE_RULES = {
  pl: { expandText: expandPolishText, respellWord: respellForPolish },
  en: { expandText: expandEnglishText, respellWord: respellForEnglish },
};

/** Removes what eSpeak would read aloud or parse as markup, and turns asides into pauses. */
function simplifyPunctuation(text, language) {
  return text
    .replace(/&/g, language === 'pl' ? 'i' : 'and')
    .replace(/'/g, '’')
    .replace(/[„“”"‘«»<>{}[\]*]/g, '')
    .replace(/ [–—] | ?[()]/g, ', ')
    .replace(/\//g, ' ')
    .replace(/, *([,.;:!?])/g, '$1')
    .replace(/(?<![.!?])[, ]*$/, '.');
}

/** Returns `{ language, paragraphs }`: the title, then the text, as lists of spoken sentences. */
export function createSpeechScript({ language, title, text, pronunciations }) {
  const { expandText, respellWord } = LANGUAGE_RULES[language];
  const paragraphs = [title, ...text.trim().split(/\n\s*\n/)].map((paragraph) => {
    const spokenText = simplifyPunctuation(expandText(collapseWhitespace(paragraph)), language);
    return [...sentenceSegmenter.segment(spokenText)].map(({ segment }) =>
      collapseWhitespace(segment).replace(WORD, (word) => respellWord(word, pronunciations)),
    );
  });
  return { language, paragraphs };
}
