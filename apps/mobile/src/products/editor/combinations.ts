import { countCombinations } from "../stock";

export const MAX_COMBINATION_COUNT = 200;

interface Option {
  values: { key: string; label: string }[];
}

export interface Combination {
  /** Stays the same when a label is edited. */
  key: string;
  labels: string[];
}

/** Returns no combinations without options, or if there are more than `MAX_COMBINATION_COUNT`. */
export function listCombinations(options: Option[]): Combination[] {
  if (options.length === 0 || countCombinations(options) > MAX_COMBINATION_COUNT) {
    return [];
  }
  return options.reduce<Combination[]>(
    (combinations, option) =>
      combinations.flatMap(({ key, labels }) =>
        option.values.map((value) => ({
          key: `${key}_${value.key}`,
          labels: [...labels, value.label],
        })),
      ),
    [{ key: "", labels: [] }],
  );
}
