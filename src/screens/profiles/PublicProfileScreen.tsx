import type { PublicProfile } from '@dosseh/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { usePublicProfile } from '../../hooks/useProfiles';
import type { ScreenProps } from '../../navigation/routes';
import { ContactRequestSheet } from './ContactRequestSheet';
import { ProfilePhoto } from './ProfilePhoto';

function ProfileSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText role="heading" size="md" weight="bold">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function ListSection({ title, names }: { title: string; names: readonly string[] }): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <ProfileSection title={title}>
      <Row gap="sm" style={styles.wrapping}>
        {names.map((name) => (
          <Pill key={name} tone="primary" label={name} />
        ))}
      </Row>
    </ProfileSection>
  );
}

function ProfileDetails({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ScreenContent>
        <Column gap="sm" style={styles.identity}>
          <ProfilePhoto uri={profile.photoUrl} />
          <AppText role="heading" size="xl" weight="bold" isCentered>
            {profile.displayName}
          </AppText>
        </Column>
        {profile.bio !== '' && (
          <ProfileSection title={t('profiles.bio')}>
            <AppText color="textSecondary">{profile.bio}</AppText>
          </ProfileSection>
        )}
        <ListSection title={t('profiles.specialties')} names={profile.specialties} />
        <ListSection title={t('profiles.courts')} names={profile.courts} />
      </ScreenContent>
      <BottomBar hasBorder>
        <Button
          icon="chatbubble-ellipses-outline"
          label={t('profiles.contact')}
          onPress={() => setIsSheetOpen(true)}
        />
      </BottomBar>
      {isSheetOpen && <ContactRequestSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function PublicProfileScreen({ route }: ScreenProps<'PublicProfile'>): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <Header title={t('profiles.pageTitle')} />
      <QueryBoundary query={usePublicProfile(route.params.uid)}>
        {(profile) =>
          profile === null ? (
            <EmptyState
              icon="person-outline"
              title={t('profiles.missingTitle')}
              message={t('profiles.missingMessage')}
            />
          ) : (
            <ProfileDetails profile={profile} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.md },
  wrapping: { flexWrap: 'wrap' },
});
