import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon, type IconName } from '../../components/Icon';
import { Expanded, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import type { guide } from '../../i18n/ar/guide';

interface Topic {
  name: keyof typeof guide.topics;
  icon: IconName;
}

const TOPICS: readonly Topic[] = [
  { name: 'start', icon: 'briefcase-outline' },
  { name: 'hearings', icon: 'calendar-outline' },
  { name: 'deadlines', icon: 'alarm-outline' },
  { name: 'reminders', icon: 'cloud-offline-outline' },
  { name: 'fees', icon: 'wallet-outline' },
  { name: 'documents', icon: 'documents-outline' },
  { name: 'portal', icon: 'key-outline' },
  { name: 'members', icon: 'people-outline' },
  { name: 'recovery', icon: 'shield-checkmark-outline' },
];

function TopicCard({ name, icon }: Topic): ReactElement {
  const { t } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const steps = isExpanded ? t(`guide.topics.${name}.steps`).split('\n') : [];
  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <Expanded>
            <ListRow icon={icon} title={t(`guide.topics.${name}.title`)} />
          </Expanded>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
      </Touchable>
      {steps.map((step) => (
        <AppText key={step} color="textSecondary">
          {step}
        </AppText>
      ))}
    </RowGroup>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <Header title={t('guide.title')} />
      <ScreenContent>
        <AppText color="textSecondary">{t('guide.introduction')}</AppText>
        {TOPICS.map((topic) => (
          <TopicCard key={topic.name} {...topic} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
