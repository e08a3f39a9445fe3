import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useOwnProfile } from '../../hooks/useProfiles';

export function OwnProfileRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  return (
    <ListRow
      icon="id-card-outline"
      title={t('profiles.title')}
      trailing={
        profile && (
          <AppText size="xs" color="textSecondary">
            {t(profile.enabled ? 'profiles.on' : 'profiles.off')}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('ProfileEditor')}
    />
  );
}
