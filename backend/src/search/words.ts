import { deburr } from 'es-toolkit';

const SYNONYM_GROUPS = [
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['northeast', 'ne'],
  ['northwest', 'nw'],
  ['southeast', 'se'],
  ['southwest', 'sw'],
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['center', 'centre', 'ctr'],
  ['circle', 'cir'],
  ['county', 'cnty'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['expressway', 'expy'],
  ['fort', 'ft'],
  ['freeway', 'fwy'],
  ['heights', 'hts'],
  ['highway', 'hwy'],
  ['hospital', 'hosp'],
  ['interstate', 'i'],
  ['junction', 'jct'],
  ['lane', 'ln'],
  ['medical', 'med'],
  ['mount', 'mt'],
  ['mountain', 'mtn'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['point', 'pt'],
  ['road', 'rd'],
  ['route', 'rte', 'rt'],
  ['saint', 'st'],
  ['square', 'sq'],
  ['street', 'st'],
  ['terrace', 'ter'],
  ['trail', 'trl'],
];

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flat().map((word) => [
    word,
    SYNONYM_GROUPS.filter((group) => group.includes(word)).flat(),
  ]),
);

const COUNTY_ROAD_PATTERN = /\b(county (road|rd)|cr)\b/i;
const MAX_WORD_LENGTH = 20;

/** Splits `text` into lowercase, unaccented runs of letters and runs of digits. */
export function splitWords(text: string): string[] {
  const words = deburr(text)
    .toLowerCase()
    .replace(/['‘’ʻ]/g, '')
    .replace(/\b(\d{5})-\d{4}\b/, '$1')
    .match(/\p{L}+|\d+/gu);
  return words?.map((word) => word.slice(0, MAX_WORD_LENGTH)) ?? [];
}

/** Returns the words of `text` in both their abbreviated and their full spellings. */
export function listWordSpellings(text: string): string[] {
  return text.split(',').flatMap((segment, segmentIndex) => {
    const words = splitWords(segment.replace(COUNTY_ROAD_PATTERN, 'county road cr'));
    // The state codes CT, MT and NE are not abbreviations of "court", "mount" and "northeast".
    if (segmentIndex > 0 && /^ ?[A-Z]{2}[ \d-]*$/.test(segment)) {
      return words;
    }
    return words.flatMap((word, index) =>
      // A final "St" is never "Saint".
      word === 'st' && index === words.length - 1
        ? ['street', 'st']
        : (SYNONYMS_BY_WORD.get(word) ?? word),
    );
  });
}

export function hasSynonyms(word: string): boolean {
  return SYNONYMS_BY_WORD.has(word);
}
