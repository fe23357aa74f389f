import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { distance } from 'fastest-levenshtein';
import { normalizeSearchText } from '../../shared/utils/text.js';

const STOP_WORDS = new Set('at by in near of the blisko kolo na nad obok pod przy w we'.split(' '));
const CHARACTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

// Each lookbehind is the shortest stem that may remain.
const ENDING_PATTERNS = [
  /(?<=.{4})(ie|es|[aeiosuy])$/, // pochylnie, churches, locks
  /(?<=.{3})(ki|ach|ych)$/, // zamki, Kątach, Starych
  /(?<=.{3}d)zie$/, // Ostródzie
  /(?<=.{3}n)c[au]$/, // Buczyńcu
];
const ENDING_PATTERN = new RegExp(ENDING_PATTERNS.map(({ source }) => source).join('|'));

/** Every word gets a leading space, so that `includes(' word')` is a test for a word prefix. */
export function createWordList(text) {
  return ` ${normalizeSearchText(text.replace(/[-–—.,:;/()"„“”'’]/g, ' '))}`;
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

/** Returns `word` if it matches a word of `vocabulary`, and otherwise the closest one, if any. */
function correctWord(word, vocabulary) {
  const candidates = vocabulary[word[0]] ?? [];
  const stem = stemWord(word);
  if (candidates.length === 0 || candidates.some((candidate) => candidate.startsWith(stem))) {
    return word;
  }
  const closestWord = minBy(candidates, (candidate) => distance(word, candidate));
  const maxTypoCount = Math.min(Math.floor(word.length / CHARACTERS_PER_TYPO), MAX_TYPO_COUNT);
  return distance(word, closestWord) <= maxTypoCount ? closestWord : word;
}

/** Returns the prefixes that `query` asks for, each with the leading space of a word list. */
export function parseQuery(query, vocabulary) {
  const words = splitWords(createWordList(query));
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map(
    (word) => ` ${stemWord(correctWord(word, vocabulary))}`,
  );
}
