import { foldText } from '../../lib/textMatching';

/** A match that ends within this many characters is visible in a two-line row of a small phone. */
const VISIBLE_LENGTH = 52;
const CONTEXT_LENGTH = 20;

/** Returns `text` on one line. When a row would cut off the match, it starts just before it. */
export function buildExcerpt(text: string, query: string, visibleLength = VISIBLE_LENGTH): string {
  const tokens = text.trim().split(/\s+/);
  const line = tokens.join(' ');
  const foldedLine = foldText(line);
  const matchOffset = foldedLine.indexOf(foldText(query));
  if (matchOffset <= CONTEXT_LENGTH || matchOffset + query.length <= visibleLength) {
    return line;
  }
  // Folding changes character offsets, but not token indexes.
  const getTokenIndex = (offset: number) => foldedLine.slice(0, offset).split(' ').length - 1;
  const startIndex = Math.min(
    getTokenIndex(matchOffset - CONTEXT_LENGTH) + 1,
    getTokenIndex(matchOffset),
  );
  return startIndex === 0 ? line : `…${tokens.slice(startIndex).join(' ')}`;
}
