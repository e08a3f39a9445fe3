import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { useIsLargeText } from '../hooks/useTheme';
import { AppTextInput, InputBox } from './form/InputBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  onFocus?: () => void;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  onFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useFormatter();
  // A placeholder cannot wrap.
  const shownPlaceholder = useIsLargeText() ? t('common.search') : placeholder;
  return (
    <InputBox style={styles.box}>
      <Icon name="search-outline" />
      <AppTextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={shownPlaceholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        onFocus={onFocus}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({ box: { marginBottom: SPACING.xs } });
