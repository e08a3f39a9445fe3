import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useFormatter } from '../../hooks/useFormatter';

export function SearchButton(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search.title')}
      hasCircle
      onPress={() => navigation.navigate('Search')}
    />
  );
}
