import { completeScan, type Steps } from './scan';

const BITS_PER_WORD = 32;
/** Digits and the punctuation below them are not indexed, because they are most of a key and are seldom searched. */
const MAX_UNINDEXED_CODE_UNIT = '9'.charCodeAt(0);

/** Returns each pair of adjacent letters in `text`, packed into an integer. */
function listBigrams(text: string): number[] {
  const bigrams: number[] = [];
  let previousCodeUnit = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    const codeUnit = text.charCodeAt(offset);
    if (codeUnit > MAX_UNINDEXED_CODE_UNIT && previousCodeUnit > MAX_UNINDEXED_CODE_UNIT)
      bigrams.push((previousCodeUnit << 16) | codeUnit);
    previousCodeUnit = codeUnit;
  }
  return bigrams;
}

/** Returns, in ascending order, the indexes below `bitCount` of the bits that are set in every bitmap. */
function listCommonBits(bitmaps: readonly Int32Array[], bitCount: number): number[] {
  const indexes: number[] = [];
  const { clz32 } = Math;
  for (let wordIndex = 0; wordIndex * BITS_PER_WORD < bitCount; wordIndex += 1) {
    const endIndex = (wordIndex + 1) * BITS_PER_WORD;
    let word = endIndex > bitCount ? ~0 >>> (endIndex - bitCount) : ~0;
    for (let index = bitmaps.length - 1; index >= 0 && word !== 0; index -= 1)
      word &= (bitmaps[index] as Int32Array)[wordIndex] as number;
    // `word & -word` isolates the lowest set bit, and `word & (word - 1)` clears it.
    for (; word !== 0; word &= word - 1) indexes.push(endIndex - 1 - clz32(word & -word));
  }
  return indexes;
}

/**
 * Finds items by substrings of their keys. Each bigram has a bitmap of the items whose key contains it, so a search
 * reads only the keys that contain all of its bigrams.
 */
export class SearchIndex<Item> {
  private readonly bitmapsByBigram = new Map<number, Int32Array>();
  /** The keys as one string, which a search reads in memory order. Separate strings cost a cache miss each. */
  private text = '';
  /** The offset in `text` of each key, followed by the length of `text`. */
  private readonly keyOffsets = [0];

  constructor(
    private readonly items: readonly Item[],
    private readonly getKey: (item: Item) => string,
  ) {}

  /** Continues where an abandoned call stopped. `findItems` does the remaining work in one step. */
  *indexItems(): Steps {
    const { items, keyOffsets } = this;
    while (keyOffsets.length <= items.length) {
      this.indexItem(keyOffsets.length - 1);
      if (keyOffsets.length % BITS_PER_WORD === 0) yield;
    }
  }

  /** Returns, in their original order, the items whose key contains every token. A token has no line break. */
  findItems(tokens: readonly string[]): Item[] {
    completeScan(this.indexItems());
    const { items } = this;
    const bitmaps = listBigrams(tokens.join('\n')).map((bigram) => this.bitmapsByBigram.get(bigram));
    if (!bitmaps.every((bitmap) => bitmap !== undefined)) return [];
    let indexes = listCommonBits(bitmaps, items.length);
    for (const token of tokens) {
      // The bitmap of a single bigram is exact.
      const isBigram = token.length === 2 && listBigrams(token).length === 1;
      if (!isBigram) indexes = this.filterByToken(indexes, token);
    }
    return indexes.map((index) => items[index] as Item);
  }

  private indexItem(index: number): void {
    const { items, bitmapsByBigram } = this;
    const key = this.getKey(items[index] as Item);
    const wordIndex = Math.floor(index / BITS_PER_WORD);
    const bit = 1 << (index % BITS_PER_WORD);
    for (const bigram of listBigrams(key)) {
      let bitmap = bitmapsByBigram.get(bigram);
      if (bitmap === undefined) {
        bitmap = new Int32Array(Math.ceil(items.length / BITS_PER_WORD));
        bitmapsByBigram.set(bigram, bitmap);
      }
      bitmap[wordIndex] = (bitmap[wordIndex] as number) | bit;
    }
    this.text += `${key}\n`;
    this.keyOffsets.push(this.text.length);
  }

  private filterByToken(indexes: readonly number[], token: string): number[] {
    const { text, keyOffsets } = this;
    const matches: number[] = [];
    const candidateCount = indexes.length;
    let matchOffset = -1;
    for (let position = 0; position < candidateCount; position += 1) {
      const index = indexes[position] as number;
      const keyOffset = keyOffsets[index] as number;
      // A match in a later key also rules out the keys before it.
      if (matchOffset < keyOffset) matchOffset = text.indexOf(token, keyOffset);
      if (matchOffset === -1) break;
      if (matchOffset < (keyOffsets[index + 1] as number)) matches.push(index);
    }
    return matches;
  }
}
