import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { useRecords } from '../hooks/useRecords';
import { useScannedList } from '../hooks/useRecordScan';
import { toOptionSource, type PickerOption, type PickerOptions } from '../stores/selectors/optionSources';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Divider } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { ScreenList } from './ScreenList';
import { SearchField } from './SearchField';

/** Adds an option that the list lacks. `query` is the trimmed text of the search field. */
export interface CreateAction {
  label: string;
  onPress: (query: string) => void;
}

interface PickerSheetProps {
  title: string;
  options: PickerOptions;
  selectedId?: string | null;
  /** Offers the typed text itself as an id. */
  allowsCustomValue?: boolean;
  createAction?: CreateAction;
  onPick: (id: string) => void;
  onClose: () => void;
}

export function usePickerOption(options: PickerOptions, id: string | null): PickerOption | undefined {
  return useRecords((records) => (id === null ? undefined : toOptionSource(options).getOption(records, id)));
}

interface OptionRowProps {
  options: PickerOptions;
  id: string;
  isSelected: boolean;
  onPick: (id: string) => void;
}

function OptionRow({ options, id, isSelected, onPick }: OptionRowProps): ReactElement | null {
  const option = usePickerOption(options, id);
  if (option === undefined) return null;
  return (
    <Column gap="xs" style={styles.option}>
      <ListRow
        title={option.label}
        subtitle={option.description}
        hasChevron={false}
        trailing={isSelected && <Icon name="checkmark-circle" color="primary" />}
        onPress={() => onPick(id)}
      />
      <Divider />
    </Column>
  );
}

/** Chooses one of many options, with search. */
export function PickerSheet({
  title,
  options,
  selectedId,
  allowsCustomValue = false,
  createAction,
  onPick,
  onClose,
}: PickerSheetProps): ReactElement {
  const { t } = useFormatter();
  const [query, setQuery] = useState('');
  const matches = useScannedList(
    useCallback((records) => toOptionSource(options).scanMatches(records, query), [options, query]),
  );
  const customValue = query.trim();
  const typedOption = usePickerOption(options, customValue);
  const hasCustomValue = allowsCustomValue && customValue !== '' && typedOption === undefined;

  const pickOption = useCallback(
    (id: string) => {
      onClose();
      onPick(id);
    },
    [onClose, onPick],
  );
  const renderOption = useCallback(
    ({ id }: { id: string }) => (
      <OptionRow options={options} id={id} isSelected={id === selectedId} onPick={pickOption} />
    ),
    [options, pickOption, selectedId],
  );

  return (
    <BottomSheet title={title} onClose={onClose} hasOwnList>
      <ScreenList
        {...matches}
        renderItem={renderOption}
        emptyState={
          !hasCustomValue && (
            <EmptyState
              icon="search-outline"
              title={t('common.noResults')}
              message={t('common.noResultsHint')}
            />
          )
        }
        footer={
          hasCustomValue && (
            <ListRow
              icon="add"
              title={t('common.useCustomValue', { value: customValue })}
              hasChevron={false}
              onPress={() => pickOption(customValue)}
            />
          )
        }
      >
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t(allowsCustomValue ? 'common.searchOrType' : 'common.search')}
        />
        {createAction && (
          <Button
            variant="tinted"
            icon="add"
            label={createAction.label}
            onPress={() => {
              onClose();
              createAction.onPress(customValue);
            }}
          />
        )}
      </ScreenList>
    </BottomSheet>
  );
}

// Narrows the gap that `ScreenList` leaves between cards.
const styles = StyleSheet.create({ option: { marginBottom: -SPACING.sm } });
