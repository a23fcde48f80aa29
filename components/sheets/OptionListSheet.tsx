import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { QueryState } from '../../hooks/useServiceQuery';
import { matchesSearch, normalizeName } from '../../utils/text';
import { CheckMark } from '../display/CheckMark';
import { GroupedList } from '../display/GroupedList';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { RowGroup } from '../display/RowGroup';
import { ThemedText } from '../display/ThemedText';
import { SearchField } from '../fields/SearchField';
import { QueryView } from '../states/QueryView';
import { Sheet } from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

/** Calls `clearSearch` only once the option exists, so that a failed save keeps the typed name. */
export type CreateOption = (name: string, clearSearch: () => void) => void;

export interface OptionSource<Value> {
  title: string;
  subtitle?: string;
  /** A fixed list, or the state of a query that loads one. */
  options: readonly PickerOption<Value>[] | QueryState<readonly PickerOption<Value>[]>;
  /** Shown if there are no options at all. */
  emptyMessage?: string;
}

interface OptionListSheetProps<Value> extends OptionSource<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | undefined)[];
  onPressOption: (value: Value) => void;
  /** Offers to add the searched text as a new option. */
  onCreate?: CreateOption;
  onSearchTextChange?: (searchText: string) => void;
  isDirty?: boolean;
  footer?: ReactNode;
}

/** A fixed list up to this length is shown whole, with no search. */
const MAX_UNSEARCHED_OPTIONS = 12;

/** A searchable list of options. For a single choice, use `PickerSheet`. */
export function OptionListSheet<Value>(props: OptionListSheetProps<Value>): ReactNode {
  const { title, subtitle, options, role, selectedValues, onCreate, isDirty, footer } = props;
  const [searchText, setSearchText] = useState('');
  const sheetProps = { title, subtitle, isDirty, footer };

  function changeSearchText(text: string): void {
    setSearchText(text);
    props.onSearchTextChange?.(text);
  }

  function renderOption(option: PickerOption<Value>): ReactNode {
    const isChecked = selectedValues.includes(option.value);
    return (
      <ListRow
        key={String(option.value)}
        role={role}
        isChecked={isChecked}
        title={option.label}
        subtitle={option.detail}
        accessibilityLabel={option.label}
        leading={option.leading}
        trailing={isChecked || role === 'checkbox' ? <CheckMark isChecked={isChecked} /> : null}
        onPress={() => props.onPressOption(option.value)}
      />
    );
  }

  function renderSearchResults(allOptions: readonly PickerOption<Value>[]): ReactNode {
    const newName = searchText.trim();
    const matches = allOptions.filter(option =>
      matchesSearch(`${option.label} ${option.detail ?? ''}`, searchText),
    );
    const isNewName =
      newName !== '' &&
      !allOptions.some(({ label }) => normalizeName(label) === normalizeName(newName));

    return (
      <>
        {onCreate && isNewName ? (
          <View className="px-5 pb-3">
            <RowGroup>
              <ListRow
                title={`Add “${newName}”`}
                titleColor="primary"
                leading={<Icon icon={Plus} color="primary" />}
                trailing={null}
                onPress={() => onCreate(newName, () => changeSearchText(''))}
              />
            </RowGroup>
          </View>
        ) : (
          matches.length === 0 && (
            <ThemedText color="textMuted" className="px-8 py-8 text-center">
              {newName === '' ? props.emptyMessage : `Nothing matches “${newName}”.`}
            </ThemedText>
          )
        )}
        <GroupedList
          items={matches.map(option => ({ ...option, id: String(option.value) }))}
          paddingBottom={8}
          renderRow={renderOption}
        />
      </>
    );
  }

  const isQuery = 'refetch' in options;
  if (!isQuery && !onCreate && options.length > 0 && options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <Sheet {...sheetProps}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }

  return (
    <Sheet {...sheetProps} layout="list">
      <SearchField
        className="px-5 pb-3"
        placeholder={onCreate ? 'Search or add' : 'Search'}
        value={searchText}
        onChangeText={changeSearchText}
      />
      {isQuery ? (
        <QueryView query={options}>{renderSearchResults}</QueryView>
      ) : (
        renderSearchResults(options)
      )}
    </Sheet>
  );
}
