// The markup of forms and of the assistant's drafts. It has no links, images or HTML, and unlike Markdown it
// keeps every line break and every typed clause number.

export interface Span {
  /** A placeholder's name when `isPlaceholder` is set. */
  text: string;
  isBold: boolean;
  isPlaceholder: boolean;
}

export type TextBlockKind = 'title' | 'heading' | 'subheading' | 'paragraph';

export type Block =
  | { kind: TextBlockKind; spans: Span[] }
  | { kind: 'signatures'; cells: Span[][] }
  | { kind: 'table'; rows: Span[][][] }
  | { kind: 'pageBreak' };

/** Returns a placeholder's value, or undefined when it has none. */
export type ValueLookup = (placeholderName: string) => string | undefined;

const HEADING_KINDS = ['title', 'heading'] as const;
/** Matches an escaped character, a placeholder or a bold marker. */
const INLINE_TOKEN = /(\\[\\{}*|#>=`-]|\{\{[^{}|\n]*\}\}|\*\*)/;
const PLACEHOLDER = /^\{\{([^{}|\n]*)\}\}$/;
/** A Markdown rule, code fence or table delimiter row, which a language model may write. */
const DECORATION_LINE = /^(-{3,}|\*{3,}|```\w*|\|(?=.*--)[\s|:-]+)$/;

function getPlaceholderName(token: string): string | undefined {
  return PLACEHOLDER.exec(token)?.[1]?.trim();
}

function parseSpans(text: string): Span[] {
  const spans: Span[] = [];
  let isBold = false;
  // `split` puts the matched tokens at the odd indexes.
  for (const [index, part] of text.trim().split(INLINE_TOKEN).entries()) {
    const name = getPlaceholderName(part);
    if (part === '**') isBold = !isBold;
    else if (name !== undefined) spans.push({ text: name, isBold, isPlaceholder: true });
    else if (part !== '')
      spans.push({ text: index % 2 === 1 ? part.slice(1) : part, isBold, isPlaceholder: false });
  }
  return spans;
}

function parseCells(text: string): Span[][] {
  return Array.from(text.matchAll(/((?:\\.?|[^\\|])*)(\||$)/g))
    .filter(([cell]) => cell !== '')
    .map(([, content = '']) => parseSpans(content));
}

function parseLine(line: string): Block {
  const [headingPrefix, hashes] = /^(#+)\s/.exec(line) ?? [];
  if (headingPrefix !== undefined && hashes !== undefined) {
    return {
      kind: HEADING_KINDS[hashes.length - 1] ?? 'subheading',
      spans: parseSpans(line.slice(headingPrefix.length)),
    };
  }
  if (line === '===') return { kind: 'pageBreak' };
  if (line.startsWith('>> ')) return { kind: 'signatures', cells: parseCells(line.slice(3)) };
  if (line.startsWith('|')) return { kind: 'table', rows: [parseCells(line.slice(1))] };
  return { kind: 'paragraph', spans: parseSpans(line.replace(/^\* /, '- ')) };
}

export function parseMarkup(markup: string): Block[] {
  const blocks: Block[] = [];
  let openTableRows: Span[][][] | null = null;
  for (const line of markup.split('\n').map((text) => text.trim())) {
    if (line === '') openTableRows = null;
    if (line === '' || DECORATION_LINE.test(line)) continue;
    const block = parseLine(line);
    if (block.kind === 'table' && openTableRows !== null) {
      openTableRows.push(...block.rows);
    } else {
      blocks.push(block);
      openTableRows = block.kind === 'table' ? block.rows : null;
    }
  }
  return blocks;
}

/** Returns markup that parses to exactly `text`. */
export function escapeMarkup(text: string): string {
  return text.replace(/[\\{}*|#>=`]|-(?=-)/g, '\\$&');
}

/** Writes the known values into `markup`, and leaves the other placeholders as they are. */
export function insertValues(markup: string, getValue: ValueLookup): string {
  return markup
    .split(INLINE_TOKEN)
    .map((part) => {
      const name = getPlaceholderName(part);
      const value = name === undefined ? undefined : getValue(name);
      return value === undefined ? part : escapeMarkup(value);
    })
    .join('');
}

/** Returns the names in order of appearance, with repetitions. */
export function listPlaceholderNames(markup: string): string[] {
  return markup.split(INLINE_TOKEN).flatMap((part) => getPlaceholderName(part) || []);
}

/** Whether `markup` has double braces that belong to no complete placeholder. */
export function hasBrokenPlaceholder(markup: string): boolean {
  return markup.split(INLINE_TOKEN).some((part, index) => index % 2 === 0 && /\{\{|\}\}/.test(part));
}

function joinSpans(spans: readonly Span[]): string {
  return spans.map(({ text, isPlaceholder }) => (isPlaceholder ? `[${text}]` : text)).join('');
}

/** Drops the formatting, separates cells with tabs and writes a placeholder as its name in brackets. */
export function toPlainText(markup: string): string {
  const lines = parseMarkup(markup).flatMap((block) => {
    if (block.kind === 'pageBreak') return [];
    if (block.kind === 'table') return block.rows;
    return [block.kind === 'signatures' ? block.cells : [block.spans]];
  });
  return lines.map((cells) => cells.map(joinSpans).join('\t')).join('\n');
}
