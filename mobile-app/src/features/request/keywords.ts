function splitPhrases(text: string): string[] {
  return text
    .split(/,(?!\d)/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

function isKeyword(phrase: string, keyword: string): boolean {
  return phrase.toLowerCase() === keyword.toLowerCase();
}

/** Only a whole comma-separated phrase counts, so "no wires" does not select Wires. */
export function hasKeyword(text: string, keyword: string): boolean {
  return splitPhrases(text).some((phrase) => isKeyword(phrase, keyword));
}

export function toggleKeyword(text: string, keyword: string): string {
  const phrases = splitPhrases(text);
  return (
    hasKeyword(text, keyword)
      ? phrases.filter((phrase) => !isKeyword(phrase, keyword))
      : [...phrases, keyword]
  ).join(', ');
}
