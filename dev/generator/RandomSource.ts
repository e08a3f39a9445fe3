import seedrandom from 'seedrandom';

/** Random values that depend only on the seed. */
export class RandomSource {
  private readonly nextFraction: () => number;

  constructor(seed: number) {
    this.nextFraction = seedrandom.alea(String(seed));
  }

  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  createDigits(digitCount: number, radix = 10): string {
    return Array.from({ length: digitCount }, () => this.pickInteger(0, radix - 1).toString(radix)).join('');
  }

  createId(): string {
    return this.createDigits(30, 16).replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-a$4-$5');
  }
}
