import { createSearchMatcher, toSearchKey } from '@dosseh/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { memoizeByIdentity } from '../utils/collections';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Divider } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { ScreenList } from './ScreenList';
import { SearchField } from './SearchField';

export interface PickerOption {
  id: string;
  label: string;
  description?: string;
}

/** Adds an option that the list lacks. `query` is the trimmed text of the search field. */
export interface CreateAction {
  label: string;
  onPress: (query: string) => void;
}

interface PickerSheetProps {
  title: string;
  options: readonly PickerOption[];
  selectedId?: string | null;
  /** Offers the typed text itself as an id. */
  allowsCustomValue?: boolean;
  createAction?: CreateAction;
  onPick: (id: string) => void;
  onClose: () => void;
}

const getOptionSearchKey = memoizeByIdentity(({ label, description = '' }: PickerOption) =>
  toSearchKey(`${label}!${description}`),
);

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
  const isMatch = createSearchMatcher(query);
  const customValue = query.trim();
  const hasCustomValue =
    allowsCustomValue && customValue !== '' && !options.some(({ id }) => id === customValue);

  const pickOption = useCallback(
    (id: string) => {
      onClose();
      onPick(id);
    },
    [onClose, onPick],
  );
  const renderOption = useCallback(
    ({ id, label, description }: PickerOption) => (
      <Column gap="xs" style={styles.option}>
        <ListRow
          title={label}
          subtitle={description}
          hasChevron={false}
          trailing={id === selectedId && <Icon name="checkmark-circle" color="primary" />}
          onPress={() => pickOption(id)}
        />
        <Divider />
      </Column>
    ),
    [pickOption, selectedId],
  );

  return (
    <BottomSheet title={title} onClose={onClose} hasOwnList>
      <ScreenList
        items={query === '' ? options : options.filter((option) => isMatch(getOptionSearchKey(option)))}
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
