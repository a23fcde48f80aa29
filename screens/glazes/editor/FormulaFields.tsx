import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/display/Banner';
import { ThemedText } from '../../../components/display/ThemedText';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import { isBlankRow } from '../../../domain/recipeSchemas';
import { PasteRecipeSheet, type PastedRecipe } from '../paste/PasteRecipeSheet';
import { useRecipeFormContext, useReplaceRows, type RowPath } from './formRows';
import { RowListField } from './RowListField';

const MAX_PREVIEW_LINES = 5;

function previewLines(lines: readonly string[]): string {
  const hiddenCount = lines.length - MAX_PREVIEW_LINES;
  const preview = lines.slice(0, MAX_PREVIEW_LINES).join('\n');
  return hiddenCount > 0 ? `${preview}\nand ${hiddenCount} more` : preview;
}

interface FormulaFieldsProps {
  /** Reports the row whose material is being typed, or null. */
  onActiveRowChange: (rowPath: RowPath | null) => void;
}

/** The base and the additions, which can be typed or pasted. */
export function FormulaFields({ onActiveRowChange }: FormulaFieldsProps): ReactNode {
  const { getValues, setValue } = useRecipeFormContext();
  const replaceRows = useReplaceRows();
  const showSheet = useShowSheet();
  const confirm = useConfirm();
  const [ignoredLines, setIgnoredLines] = useState<string[]>([]);

  async function pasteRecipe(): Promise<void> {
    onActiveRowChange(null);
    const canReplace =
      getValues(['ingredients', 'additions']).flat().every(isBlankRow) ||
      (await confirm({
        title: 'Replace the materials?',
        message: 'A pasted recipe takes the place of the ingredients and additions here.',
        confirmLabel: 'Continue',
      }));
    if (!canReplace) return;
    const pasted = await showSheet<PastedRecipe>(close => <PasteRecipeSheet onDone={close} />);
    if (!pasted) return;
    replaceRows(pasted);
    setIgnoredLines(pasted.ignoredLines);
  }

  function moveIgnoredLinesToNotes(): void {
    const notes = [getValues('notes'), ...ignoredLines].join('\n').trim();
    setValue('notes', notes, { shouldDirty: true });
    setIgnoredLines([]);
  }

  return (
    <>
      <View className="gap-2">
        <SectionHeading
          title="Ingredients"
          action={{ label: 'Paste a recipe', onPress: () => void pasteRecipe() }}
        />
        {ignoredLines.length > 0 && (
          <Banner
            title="Not read as materials"
            message={previewLines(ignoredLines)}
            action={{ label: 'Add to notes', onPress: moveIgnoredLinesToNotes }}
          />
        )}
        <RowListField section="ingredients" onActiveRowChange={onActiveRowChange} />
      </View>
      <View className="gap-2">
        <View>
          <SectionHeading title="Additions" />
          <ThemedText variant="caption" color="textMuted">
            Colourants and opacifiers, on top of the 100.
          </ThemedText>
        </View>
        <RowListField section="additions" onActiveRowChange={onActiveRowChange} />
      </View>
    </>
  );
}
