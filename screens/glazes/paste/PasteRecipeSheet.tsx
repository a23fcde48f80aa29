import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { TextField } from '../../../components/fields/TextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { RecipeFormula } from '../../../domain/recipes';
import { findRefusedLine, parseRecipeText } from '../../../domain/recipeText';
import { listFormulaOptions, type FormulaOption } from '../../../domain/recipeTextFormulas';
import { getCodeMessage } from '../../../messages/getErrorMessage';
import { PastedRecipeReview } from './PastedRecipeReview';

export interface PastedRecipe extends RecipeFormula {
  ignoredLines: string[];
}

interface Review {
  options: FormulaOption[];
  selectedOption: FormulaOption;
  ignoredLines: string[];
}

const EXAMPLE_TEXT =
  'Such as:\nPotash feldspar 40\nSilica 30\nWhiting 20\nKaolin 10\n+ Red iron oxide 2';

/** Takes pasted text, shows how it was read, and passes the rows on. */
export function PasteRecipeSheet({
  onDone,
}: {
  onDone: (recipe: PastedRecipe) => void;
}): ReactNode {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [review, setReview] = useState<Review | null>(null);

  function readText(): void {
    // With the keyboard open, a long paste would push its error out of view.
    Keyboard.dismiss();
    const result = parseRecipeText(text);
    if (!result.ok) {
      const line = findRefusedLine(text);
      setErrorMessage(getCodeMessage(result.errorCode, line === undefined ? {} : { line }));
      return;
    }
    const options = listFormulaOptions(result);
    setReview({ options, selectedOption: options[0], ignoredLines: result.ignoredLines });
  }

  if (review) {
    const { selectedOption, ignoredLines } = review;
    return (
      <FormSheet
        title="Check the recipe"
        subtitle="You can change any row afterwards"
        isDirty
        submitButton={{
          label: 'Use this recipe',
          onPress: () => onDone({ ...selectedOption.formula, ignoredLines }),
        }}
      >
        <PastedRecipeReview
          {...review}
          onSelectOption={option => setReview({ ...review, selectedOption: option })}
          onEditText={() => setReview(null)}
        />
      </FormSheet>
    );
  }

  return (
    <FormSheet
      title="Paste a recipe"
      subtitle="From a website, a spreadsheet or your notes"
      isDirty={text.trim() !== ''}
      submitButton={{ label: 'Read recipe', onPress: readText }}
    >
      <TextField
        label="Recipe text"
        placeholder={EXAMPLE_TEXT}
        hint="Percentages or weights both work. Put + before an addition."
        error={errorMessage}
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
        multiline
        numberOfLines={9}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
