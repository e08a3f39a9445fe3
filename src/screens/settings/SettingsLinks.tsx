import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useSettingsStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';

export function DisplaySettingsRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const value = useSettingsStore((state) => state.settings.readingSizePercent);
  return (
    <ListRow
      icon="text-outline"
      title={t('settings.title')}
      trailing={
        <AppText size="xs" color="textSecondary">
          {t('settings.percent', { value })}
        </AppText>
      }
      onPress={() => navigation.navigate('DisplaySettings')}
    />
  );
}

export function GuideRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="help-circle-outline"
      title={t('guide.title')}
      onPress={() => navigation.navigate('Guide')}
    />
  );
}

export function PrivacyRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="document-lock-outline"
      title={t('privacy.title')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}

export function PrivacyLink(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return <Button variant="text" label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />;
}
