import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';

const TABS = ['policy', 'terms'] as const;

const SECTIONS_BY_TAB = {
  policy: [
    'commitment',
    'roles',
    'purposes',
    'sensitiveData',
    'access',
    'protection',
    'transfers',
    'retention',
    'rights',
    'breaches',
  ],
  terms: ['confidentiality', 'drafts', 'account', 'subscription', 'publicProfile'],
} as const;

const OPERATOR_FIELDS = ['name', 'contact', 'dataProtectionOfficer', 'hostingCountry'] as const;

function Section({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Column gap="xs">
      <AppText role="heading" size="md" weight="bold">
        {title}
      </AppText>
      <AppText color="textSecondary" selectable>
        {body}
      </AppText>
    </Column>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useFormatter();
  const { operator } = useServices().appInfo;
  const [tab, setTab] = useState<(typeof TABS)[number]>('policy');
  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <ScreenContent>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`privacy.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <Card>
          <Column gap="xl">
            {SECTIONS_BY_TAB[tab].map((key) => (
              <Section
                key={key}
                title={t(`privacy.sections.${key}.title`)}
                body={t(`privacy.sections.${key}.body`)}
              />
            ))}
            {OPERATOR_FIELDS.map((key) =>
              operator[key] ? (
                <Section key={key} title={t(`privacy.operator.${key}`)} body={operator[key]} />
              ) : null,
            )}
          </Column>
        </Card>
      </ScreenContent>
    </Screen>
  );
}
