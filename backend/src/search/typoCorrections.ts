import { WORD_END_MARKER } from './searchTerms';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_QUERY_LENGTH = 4;
const MAX_QUERY_LENGTH = 60;
const MIN_WORD_LENGTH = 3;
// Below this length, a word is one edit from the start of too many others.
const MIN_PREFIX_LENGTH = 6;

export interface Correction {
  words: string[];
  /** The correction can match only if these terms occur in some name. */
  requiredTerms: string[];
}

/** Returns every text that is one deletion, transposition, substitution or insertion from `word`. */
function listEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index < word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of [...ALPHABET, ' ']) {
      edits.add((head + character + tail.slice(1)).trim());
      edits.add((head + character + tail).trim());
    }
  }
  edits.delete(word);
  return [...edits];
}

function createCorrection(
  words: string[],
  startIndex: number,
  replacedCount: number,
  replacements: string[],
): Correction {
  return {
    words: words.toSpliced(startIndex, replacedCount, ...replacements),
    requiredTerms: replacements.map((word) =>
      replacements.length === 1 && word.length >= MIN_PREFIX_LENGTH ? word : word + WORD_END_MARKER,
    ),
  };
}

/** Returns the queries that are one typo from `words`, a missing or extra space included. */
export function listCorrections(words: string[]): Correction[] {
  const queryLength = words.join('').length;
  if (queryLength < MIN_QUERY_LENGTH || queryLength > MAX_QUERY_LENGTH) {
    return [];
  }
  return words.flatMap((word, index) => {
    // "Station 12" is not a misspelling of "Station 13".
    if (/\d/.test(word)) {
      return [];
    }
    const edits = word.length >= MIN_WORD_LENGTH ? listEdits(word) : [];
    const corrections = edits.map((edit) => createCorrection(words, index, 1, edit.split(' ')));
    const nextWord = words[index + 1];
    return nextWord
      ? [...corrections, createCorrection(words, index, 2, [word + nextWord])]
      : corrections;
  });
}
