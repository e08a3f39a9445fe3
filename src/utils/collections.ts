/** Caches the result for each argument object, which must be immutable, for as long as that object lives. */
export function memoizeByIdentity<Input extends object, Output extends object | string | number>(
  computeOutput: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = computeOutput(input);
      outputs.set(input, output);
    }
    return output;
  };
}

/** Compares by code unit, which is alphabetical for search keys and far faster on Hermes than `localeCompare`. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function hasKey<Target extends object>(target: Target, key: PropertyKey): key is keyof Target {
  return Object.hasOwn(target, key);
}
