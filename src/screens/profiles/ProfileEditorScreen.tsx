import { COURTS, profileFieldsSchema, type OwnProfile } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { EqualColumns } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useOwnProfile, useProfileActions } from '../../hooks/useProfiles';
import { SPECIALTIES } from '../../i18n/ar/profiles';
import { showToast } from '../../utils/toast';
import { NameListField } from './NameListField';
import { ProfilePhotoEditor } from './ProfilePhotoEditor';

const COURT_NAMES = COURTS.map(({ name }) => name);

function PageActions({ profile: { uid, pageUrl } }: { profile: OwnProfile }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { systemActions } = useServices();
  const sharing = useAction(() => systemActions.shareText(pageUrl));
  return (
    <EqualColumns gap="sm">
      <Button
        variant="tinted"
        icon="eye-outline"
        label={t('profiles.view')}
        onPress={() => navigation.navigate('PublicProfile', { uid })}
      />
      <Button
        variant="tinted"
        icon="share-social-outline"
        label={t('profiles.shareLink')}
        onPress={sharing.start}
      />
    </EqualColumns>
  );
}

function ProfileForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { uid, photoUrl, pageUrl, ...fields } = profile;
  const { t } = useFormatter();
  const { saveFields } = useProfileActions();
  const form = useAppForm({
    schema: profileFieldsSchema,
    defaultValues: fields,
    onSubmit: async (values) => {
      await saveFields(values);
      showToast(t('profiles.saved'));
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('profiles.title')} form={form} requiresSubscription={false}>
      <SyncBanner />
      <Card>
        <SwitchField
          control={control}
          name="enabled"
          label={t('profiles.enabled')}
          hint={t('profiles.enabledHint')}
        />
        {profile.enabled && <PageActions profile={profile} />}
      </Card>
      <Banner tone="info" icon="information-circle-outline" message={t('profiles.lawNotice')} />
      <ProfilePhotoEditor profile={profile} />
      <TextField control={control} name="displayName" label={t('profiles.displayName')} />
      <TextField control={control} name="bio" kind="paragraph" label={t('profiles.bio')} />
      <NameListField
        control={control}
        name="specialties"
        label={t('profiles.specialties')}
        addLabel={t('profiles.addSpecialty')}
        suggestions={SPECIALTIES}
      />
      <NameListField
        control={control}
        name="courts"
        label={t('profiles.courts')}
        addLabel={t('profiles.addCourt')}
        suggestions={COURT_NAMES}
      />
    </FormScreen>
  );
}

export function ProfileEditorScreen(): ReactElement {
  const { t } = useFormatter();
  const query = useOwnProfile();
  // A save replaces every field, so the form waits for values that are newer than those that More loaded.
  if (query.data && query.isFetchedAfterMount) return <ProfileForm profile={query.data} />;
  return (
    <Screen>
      <Header title={t('profiles.title')} />
      <QueryBoundary query={query}>{() => <LoadingState />}</QueryBoundary>
    </Screen>
  );
}
