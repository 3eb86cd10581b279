import { hasSynonyms, listWordSpellings } from './words';

// A GiST index cannot match by prefix, so every prefix of a word is stored as a term: "elm" gives
// e, el, elm and elm$. Terms hold only letters, digits and these two markers, so they need no
// quoting in a tsvector or tsquery literal.
export const WORD_END_MARKER = '$';
const ADDRESS_MARKER = '@';

function listPrefixes(word: string): string[] {
  let prefix = '';
  return Array.from(word, (character) => (prefix += character));
}

export function listSearchTerms(text: string): string[] {
  const terms = new Set<string>();
  for (const word of listWordSpellings(text)) {
    listPrefixes(word + WORD_END_MARKER).forEach((prefix) => terms.add(prefix));
  }
  return [...terms];
}

/** Returns a tsvector literal. Only `buildNameOrAddressQuery` matches the words of `address`. */
export function buildSearchVector(name: string, address = ''): string {
  const addressTerms = listSearchTerms(address).map((term) => ADDRESS_MARKER + term);
  return [...listSearchTerms(name), ...addressTerms].join(' ');
}

/**
 * Each word matches as a prefix, except a number or a short abbreviation that another word follows:
 * "12 w main" must not match "1200 Main Way".
 */
function listQueryTerms(words: string[]): string[] {
  return words.map((word, index) => {
    const isWholeWord = /\d/.test(word) || (word.length <= 2 && hasSynonyms(word));
    return isWholeWord && index < words.length - 1 ? word + WORD_END_MARKER : word;
  });
}

/** The shorter prefixes change no result. Each is one more signature bit to skip subtrees by. */
function buildTermQuery(term: string, marker = ''): string {
  return listPrefixes(term)
    .slice(-4)
    .reverse()
    .map((prefix) => marker + prefix)
    .join(' & ');
}

/** Returns a tsquery literal that requires every word in the name. */
export function buildNameQuery(words: string[]): string {
  return listQueryTerms(words)
    .map((term) => buildTermQuery(term))
    .join(' & ');
}

/** Returns a tsquery literal that requires every word in either the name or the address. */
export function buildNameOrAddressQuery(words: string[]): string {
  return listQueryTerms(words)
    .map((term) => `(${buildTermQuery(term)} | ${buildTermQuery(term, ADDRESS_MARKER)})`)
    .join(' & ');
}
