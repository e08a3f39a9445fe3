const MAX_EXCERPT_LENGTH = 100;
const LEADING_CONTEXT_LENGTH = 25;

/** Returns the part of a long `text` around `index`, on one line and cut between words. */
export function getExcerpt(text: string, index = 0): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  const start = Math.max(0, index - LEADING_CONTEXT_LENGTH);
  const end = start + MAX_EXCERPT_LENGTH;
  const leadingText = text.slice(start, index);
  const remainingText = text.slice(index, end);
  return [
    start === 0 ? leadingText : `…${leadingText.replace(/^\S*\s/, '')}`,
    end >= text.length ? remainingText : `${remainingText.replace(/\s\S*$/, '')}…`,
  ]
    .join('')
    .replace(/\s+/g, ' ');
}
