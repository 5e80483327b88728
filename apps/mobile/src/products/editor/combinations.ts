import type { CombinationRename } from "../../protocol";
import { countCombinations, isSameCombination } from "../stock";

export const MAX_COMBINATION_COUNT = 200;
const KEY_SEPARATOR = "_";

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
          key: key + KEY_SEPARATOR + value.key,
          labels: [...labels, value.label],
        })),
      ),
    [{ key: "", labels: [] }],
  );
}

/** Returns the key that a combination has once the option at `optionIndex` is removed. */
export function removeOptionFromKey(key: string, optionIndex: number): string {
  const [prefix, ...valueKeys] = key.split(KEY_SEPARATOR);
  return [prefix, ...valueKeys.filter((_, index) => index !== optionIndex)].join(KEY_SEPARATOR);
}

export function listRenames(previous: Combination[], edited: Combination[]): CombinationRename[] {
  return edited.flatMap(({ key, labels }) => {
    const previousLabels = previous.find((combination) => combination.key === key)?.labels;
    const isRenamed = previousLabels !== undefined && !isSameCombination(previousLabels, labels);
    return isRenamed ? [{ optionLabels: labels, previousLabels }] : [];
  });
}
