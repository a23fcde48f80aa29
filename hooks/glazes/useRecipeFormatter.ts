import { usePlatform } from '../../contexts/PlatformContext';
import { formatGrams, formatPlainNumber } from '../../domain/recipeNumbers';

interface RecipeFormatter {
  /** With no unit or grouping, as a field holds it. */
  formatNumber: (value: number) => string;
  formatPercent: (percent: number) => string;
  formatWeight: (grams: number) => string;
}

export function useRecipeFormatter(): RecipeFormatter {
  const { decimalSeparator, languageTag } = usePlatform().locale;
  return {
    formatNumber: value => formatPlainNumber(value, decimalSeparator),
    formatPercent: percent => `${formatPlainNumber(percent, decimalSeparator)}%`,
    formatWeight: grams => formatGrams(grams, languageTag),
  };
}
