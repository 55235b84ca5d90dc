import { containsTerm, listJoinedWords, listWords, type Token } from './manualTokens';

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

interface Match extends Token {
  term: string;
}

const SNIPPET_LENGTH = 115;
const LEADING_CONTEXT_LENGTH = 30;

/** The shortest tokens that contain `term`; only the whole words, if there are any. */
function findMatches(tokens: Token[], term: string): Match[] {
  const wholeWords = tokens.filter(({ key }) => key === term);
  const candidates =
    wholeWords.length > 0 ? wholeWords : tokens.filter(({ key }) => containsTerm(key, term));
  const coveredOffsets = new Set<number>();
  return candidates
    .sort((first, second) => first.key.length - second.key.length)
    .filter(({ start, end }) => {
      if (coveredOffsets.has(start) || coveredOffsets.has(end)) return false;
      coveredOffsets.add(start).add(end);
      return true;
    })
    .map(({ key, start, end }) => ({ key, start, end, term }));
}

function listMatches(text: string, words: Token[], terms: string[]): Match[] {
  const tokens = [...words, ...listJoinedWords(text, words)];
  const joinedMatches = terms.length > 1 ? findMatches(tokens, terms.join('')) : [];
  const matches =
    joinedMatches.length > 0 ? joinedMatches : terms.flatMap((term) => findMatches(tokens, term));
  return matches.sort((first, second) => first.start - second.start);
}

/** The offset of the first match that is followed closely by the most distinct terms. */
function findBestOffset(matches: Match[]): number {
  const foundTermCount = new Set(matches.map(({ term }) => term)).size;
  let best = { offset: 0, termCount: 0 };
  for (const [index, { start }] of matches.entries()) {
    const windowEnd = start + SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH;
    const terms = new Set<string>();
    for (const match of matches.slice(index, index + SNIPPET_LENGTH)) {
      if (match.start >= windowEnd) break;
      terms.add(match.term);
    }
    if (terms.size > best.termCount) best = { offset: start, termCount: terms.size };
    if (best.termCount === foundTermCount) break;
  }
  return best.offset;
}

/** An excerpt of a page around `terms`, which come from `parseQueryTerms`. */
export function buildSnippet(text: string, terms: string[]): SnippetPart[] {
  const words = listWords(text);
  const matches = listMatches(text, words, terms);
  const earliestStart = findBestOffset(matches) - LEADING_CONTEXT_LENGTH;
  const start =
    earliestStart > 0 ? (words.find((word) => word.start >= earliestStart)?.start ?? 0) : 0;
  const wordEnd = words.find((word) => word.end >= start + SNIPPET_LENGTH)?.end ?? text.length;
  const end = Math.min(wordEnd, start + 2 * SNIPPET_LENGTH);

  const parts: SnippetPart[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  let offset = start;
  function appendPart(partEnd: number, isMatch: boolean) {
    if (partEnd <= offset) return;
    // Rows of dots lead to the page numbers in a table of contents.
    const partText = text
      .slice(offset, partEnd)
      .replace(/\s+/g, ' ')
      .replace(/(?:\. ?){4,}/g, '… ');
    parts.push({ text: partText, isMatch });
    offset = partEnd;
  }
  for (const match of matches.filter((candidate) => candidate.start < end)) {
    appendPart(match.start, false);
    appendPart(Math.min(match.end, end), true);
  }
  appendPart(end, false);
  return offset < text.length ? [...parts, { text: '…', isMatch: false }] : parts;
}
