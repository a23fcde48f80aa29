import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../../../components/display/CheckMark';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { usePlatform } from '../../../contexts/PlatformContext';
import { formatPlainNumber } from '../../../domain/recipeNumbers';
import { calculateTotal, isTotalValid, type RecipeRow } from '../../../domain/recipes';
import type { FormulaOption } from '../../../domain/recipeTextFormulas';

const MAX_SHOWN_IGNORED_LINES = 30;

interface PastedRecipeReviewProps {
  options: readonly FormulaOption[];
  selectedOption: FormulaOption;
  ignoredLines: readonly string[];
  onSelectOption: (option: FormulaOption) => void;
  onEditText: () => void;
}

export function PastedRecipeReview(props: PastedRecipeReviewProps): ReactNode {
  const { options, selectedOption, ignoredLines, onSelectOption, onEditText } = props;
  const { decimalSeparator, languageTag } = usePlatform().locale;
  const { ingredients, additions } = selectedOption.formula;
  const total = calculateTotal(ingredients);
  const writtenRows =
    options.find(option => option.kind === 'asWritten')?.formula.ingredients ?? [];
  const writtenTotal = new Intl.NumberFormat(languageTag).format(calculateTotal(writtenRows));

  function formatAmount(amount: number): string {
    return `${formatPlainNumber(amount, decimalSeparator)}${isTotalValid(total) ? '%' : ''}`;
  }

  function renderRow({ material, percent }: RecipeRow, index: number): ReactNode {
    return <AmountRow key={index} label={material} amount={formatAmount(percent)} />;
  }

  return (
    <View className="gap-4">
      {options.length > 1 && (
        <View>
          <SectionHeading title={`The amounts add up to ${writtenTotal}`} />
          <RowGroup>
            {options.map(option => (
              <ListRow
                key={option.kind}
                {...describeOption(option, writtenRows)}
                role="radio"
                isChecked={option === selectedOption}
                trailing={<CheckMark isChecked={option === selectedOption} />}
                onPress={() => onSelectOption(option)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <View>
        <SectionHeading title="Ingredients" action={{ label: 'Edit text', onPress: onEditText }} />
        <RowGroup>
          {ingredients.map(renderRow)}
          <AmountRow label="Total" amount={formatAmount(total)} isTotal />
        </RowGroup>
      </View>
      {additions.length > 0 && (
        <View>
          <SectionHeading title="Additions" />
          <RowGroup>{additions.map(renderRow)}</RowGroup>
        </View>
      )}
      {ignoredLines.length > 0 && <IgnoredLines lines={ignoredLines} />}
    </View>
  );
}

function describeOption(
  { kind, formula }: FormulaOption,
  writtenRows: readonly RecipeRow[],
): { title: string; subtitle: string } {
  switch (kind) {
    case 'trailingAdditions': {
      const rowCount = writtenRows.length - formula.ingredients.length;
      return {
        title:
          rowCount === 1 ? 'The last one is an addition' : `The last ${rowCount} are additions`,
        subtitle: 'The rest add up to 100',
      };
    }
    case 'scaled':
      return { title: 'Turn into percentages', subtitle: 'Same glaze, scaled to 100' };
    case 'asWritten':
      return { title: 'Keep as written', subtitle: 'Fix the total yourself before saving' };
  }
}

interface AmountRowProps {
  label: string;
  amount: string;
  isTotal?: boolean;
}

function AmountRow({ label, amount, isTotal = false }: AmountRowProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${amount}`}
      className="flex-row items-center gap-3 py-3"
    >
      <ThemedText variant={isTotal ? 'bodyStrong' : 'body'} className="flex-1">
        {label}
      </ThemedText>
      <ThemedText variant="bodyStrong" isNumeric>
        {amount}
      </ThemedText>
    </View>
  );
}

function IgnoredLines({ lines }: { lines: readonly string[] }): ReactNode {
  const hiddenCount = lines.length - MAX_SHOWN_IGNORED_LINES;
  return (
    <View>
      <SectionHeading title="Not read as materials" />
      <View className="gap-1.5 rounded-card bg-surfaceMuted p-4">
        {lines.slice(0, MAX_SHOWN_IGNORED_LINES).map((line, index) => (
          <ThemedText key={index} variant="caption" color="textMuted" numberOfLines={3}>
            {line}
          </ThemedText>
        ))}
        {hiddenCount > 0 && (
          <ThemedText variant="captionStrong" color="textMuted">
            and {hiddenCount} more {pluralize('line', hiddenCount)}
          </ThemedText>
        )}
      </View>
    </View>
  );
}
