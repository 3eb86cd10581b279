export interface AddressParts {
  streetLine: string;
  town: string;
  state: string;
  zip: string;
}

const UPPERCASE_WORDS = new Set([
  'ne',
  'nw',
  'se',
  'sw',
  'us',
  'cr',
  'sr',
  'sh',
  'fm',
  'po',
  'rv',
  'usfs',
  'ii',
  'iii',
]);
const LOWERCASE_WORDS = new Set(['of', 'and']);

const LOCALITY_PATTERN =
  /^(.*?)(?:[, ]+([a-z]{2}))?(?:[, ]+(\d{5})(?:-\d{4})?)?(?:[, ]+USA)?[, ]*$/i;

function capitalizeWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  if (word !== lowercaseWord && word !== word.toUpperCase()) {
    return word;
  }
  if (LOWERCASE_WORDS.has(lowercaseWord) || /^\d+(st|nd|rd|th)$/.test(lowercaseWord)) {
    return lowercaseWord;
  }
  if (UPPERCASE_WORDS.has(lowercaseWord) || /\d/.test(word)) {
    return word.toUpperCase();
  }
  return lowercaseWord.replace(/(?<=^|^mc|^o['’])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** Converts "51 mcgee lane nw" to "51 McGee Lane NW". A mixed-case word stays as written. */
export function capitalizeWords(text: string): string {
  return text.replace(/[\p{L}\d'’]+/gu, capitalizeWord);
}

/** Joins the parts that are present: "267 Marina Road, Frisco, CO 80443". */
export function formatAddress({ streetLine, town, state, zip }: Partial<AddressParts>): string {
  const stateAndZip = [state, zip].filter(Boolean).join(' ');
  return [streetLine, town, stateAndZip].filter(Boolean).join(', ');
}

/** Splits a one-line address at its commas. A part that it lacks is ''. */
export function splitAddress(address: string): AddressParts {
  const [firstSegment = ''] = address.split(',');
  const [, middle = '', state = '', zip = ''] =
    LOCALITY_PATTERN.exec(address.slice(firstSegment.length)) ?? [];
  const segments = middle
    .split(',')
    .map((segment) => segment.trim())
    .filter(Boolean);
  // A segment such as "Suite 100" or "Unit B" belongs to the street line.
  const endsWithUnit = /\d|^(apt|unit|suite|bldg)\b/i.test(segments.at(-1) ?? '');
  const town = endsWithUnit ? '' : (segments.pop() ?? '');
  return { streetLine: [firstSegment.trim(), ...segments].join(', '), town, state, zip };
}
