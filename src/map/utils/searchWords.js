import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { distance } from 'fastest-levenshtein';
import { normalizeSearchText } from '../../shared/utils/text.js';

const ENGLISH_STOP_WORDS = 'around at by in me near nearby of places the to where';
const POLISH_STOP_WORDS = 'blisko do gdzie kolo na nad obok okolice po poblizu pod przy w we z';
const STOP_WORDS = new Set(`${ENGLISH_STOP_WORDS} ${POLISH_STOP_WORDS}`.split(' '));
const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
const MAX_SHORT_WORD_LENGTH = 3;

// Each lookbehind is the shortest stem that may remain.
const ENDING_PATTERNS = [
  /(?<=.{4})(ie|es|ow|[aeiosuy])$/, // pochylnie, churches, portów, locks
  /(?<=.{3})(ki|ku|kow|kiem|ach|ych)$/, // zamki, zamków, Kątach, Starych
  /(?<=.{3}d)zie$/, // Ostródzie
  /(?<=.{3}n)c[au]$/, // Buczyńcu
];
const ENDING_PATTERN = new RegExp(ENDING_PATTERNS.map(({ source }) => source).join('|'));

/** Spaces surround every word, so that `includes(' word')` is a test for a word prefix. */
export function createWordList(text) {
  return ` ${normalizeSearchText(text.replace(/[-–—.,:;/()"„“”'’]/g, ' '))} `;
}

function splitWords(wordList) {
  return wordList.match(/\S+/g) ?? [];
}

/** Returns the distinct words of `wordLists` by first letter. */
export function createVocabulary(wordLists) {
  return groupBy(uniq(splitWords(wordLists.join(''))), (word) => word[0]);
}

/** Removes a plural or case ending, so that "locks" finds "lock", and "zamki" finds "zamek". */
export function stemWord(word) {
  return word.replace(ENDING_PATTERN, '');
}

// The edit distance counts two swapped letters as two edits, but they are one typo.
function countTypos(word, candidate) {
  const sortLetters = (text) => [...text].sort().join('');
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

function getMaxTypoCount({ length }) {
  if (length >= MIN_LENGTH_FOR_TWO_TYPOS) return 2;
  return length >= MIN_LENGTH_FOR_ONE_TYPO ? 1 : 0;
}

/** Returns `word` if it matches a word of `vocabulary`, and otherwise the closest one, if any. */
function correctWord(word, vocabulary) {
  const candidates = vocabulary[word[0]] ?? [];
  const stem = stemWord(word);
  if (candidates.length === 0 || candidates.some((candidate) => candidate.startsWith(stem))) {
    return word;
  }
  const closestWord = minBy(candidates, (candidate) => countTypos(word, candidate));
  return countTypos(word, closestWord) <= getMaxTypoCount(word) ? closestWord : word;
}

/** Returns the prefixes that `query` asks for, each with the leading space of a word list. */
export function parseQuery(query, vocabulary) {
  const words = splitWords(createWordList(query));
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map((word) => {
    // In "bar Miłomłyn", the first word is complete, and is not the start of "Bartholomew".
    const isCompleteShortWord =
      word !== words.at(-1) &&
      word.length <= MAX_SHORT_WORD_LENGTH &&
      vocabulary[word[0]]?.includes(word);
    return isCompleteShortWord ? ` ${word} ` : ` ${stemWord(correctWord(word, vocabulary))}`;
  });
}
