export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Lowercases `text`, removes its accents and replaces typographic apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

export function getQueryTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** True when `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return getQueryTerms(query).every((term) => foldedText.includes(term));
}

/** Splits `text` into segments that do and do not match a word of `query`, ignoring case and accents. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const characters = Array.from(text);
  const foldedText = characters.map(foldText).join('');
  const isMatchAtOffset = new Array<boolean>(foldedText.length).fill(false);
  for (const term of getQueryTerms(query)) {
    for (
      let start = foldedText.indexOf(term);
      start !== -1;
      start = foldedText.indexOf(term, start + 1)
    ) {
      isMatchAtOffset.fill(true, start, start + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const character of characters) {
    const foldedLength = foldText(character).length;
    const isMatch = isMatchAtOffset[offset] === true;
    const lastSegment = segments.at(-1);
    // A combining mark folds to nothing and stays with its base letter.
    if (lastSegment && (foldedLength === 0 || lastSegment.isMatch === isMatch)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset += foldedLength;
  }
  return segments;
}
