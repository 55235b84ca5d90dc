/** How page text and queries become tokens. The index, the search and the snippets share it. */
import { buildSearchText } from './searchText';

/** `key` is the text from `start` to `end` without case, accents, punctuation or spaces. */
export interface Token {
  key: string;
  start: number;
  end: number;
}

const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
const PLAIN_WORD_PATTERN = /^[a-z\d]+$/i;
/** Punctuation without a space, as in `R-404A`, or a hyphen at the end of a line. */
const TIGHT_SEPARATOR_PATTERN = /^(?:\S{1,2}|[-\u00ad\u2010] ?\n)$/;
const SPACED_SEPARATOR_PATTERN = /^ ?[-–/]? ?$/;
/** Two letter groups of a model number, as in `ZB 45 KCE TFD`. */
const MODEL_LETTERS_PATTERN = /^[A-Z]{1,4} [A-Z]{1,4}$/;
const MAXIMUM_JOINED_WORD_COUNT = 6;
const MAXIMUM_CODE_LETTER_COUNT = 3;

function hasDigit(key: string): boolean {
  return /\d/.test(key);
}

export function listWords(text: string): Token[] {
  const words: Token[] = [];
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    // Unicode normalization is a native call in Hermes, and most words do not need it.
    const key = PLAIN_WORD_PATTERN.test(word) ? word.toLowerCase() : buildSearchText([word]);
    if (key !== '') words.push({ key, start: index, end: index + word.length });
  }
  return words;
}

function isCodePart({ key }: Token): boolean {
  return key.length <= MAXIMUM_CODE_LETTER_COUNT || hasDigit(key);
}

/** Whether two neighbours can be parts of one code, as in `E 04`, and unlike `Table 4`. */
function isCodePair(left: Token, right: Token): boolean {
  return isCodePart(left) && isCodePart(right) && hasDigit(left.key + right.key);
}

/** Whether two neighbours are small numbers, as in a table row, and unlike `347 019 01`. */
function isNumberSeries(left: Token, right: Token): boolean {
  const lengths = [left.key.length, right.key.length];
  return (
    /^\d+$/.test(left.key + right.key) && (Math.min(...lengths) < 2 || Math.max(...lengths) < 3)
  );
}

function isJoinable(text: string, left: Token, right: Token): boolean {
  const separator = text.slice(left.end, right.start);
  if (TIGHT_SEPARATOR_PATTERN.test(separator)) return true;
  if (!SPACED_SEPARATOR_PATTERN.test(separator)) return false;
  if (MODEL_LETTERS_PATTERN.test(text.slice(left.start, right.end))) return true;
  return isCodePair(left, right) && !isNumberSeries(left, right);
}

/** Each run of `words` that a user may type as one: `R 404 A` gives r404, r404a and 404a. */
export function listJoinedWords(text: string, words: Token[]): Token[] {
  const joinedWords: Token[] = [];
  let openRuns: Token[] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    if (!previousWord || !isJoinable(text, previousWord, word)) {
      openRuns = [];
      return;
    }
    openRuns = [...openRuns, previousWord]
      .slice(1 - MAXIMUM_JOINED_WORD_COUNT)
      .map(({ key, start }) => ({ key: key + word.key, start, end: word.end }));
    joinedWords.push(...openRuns);
  });
  return joinedWords;
}

/** What the index holds for a page: its words in order, then its joined words. */
export function listIndexKeys(text: string): string[] {
  const words = listWords(text);
  return [...words, ...listJoinedWords(text, words)].map(({ key }) => key);
}

/** The index has trigrams, so a shorter term is not found in the middle of a word. */
export function containsTerm(key: string, term: string): boolean {
  if (term.length === 1) return key.startsWith(term);
  return term.length === 2 ? key.startsWith(term) || key.endsWith(term) : key.includes(term);
}

/** The terms of a query, which hold only letters and digits. `R-404A` is one term. */
export function parseQueryTerms(query: string): string[] {
  const words = listWords(query);
  const terms: string[] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    const continuesCode =
      previousWord &&
      isCodePair(previousWord, word) &&
      !/\s/.test(query.slice(previousWord.end, word.start));
    terms.push(continuesCode ? `${terms.pop()}${word.key}` : word.key);
  });
  return terms;
}
