import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../hooks/useAction';
import { useServices, useSettingsStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { isolateLeftToRight } from '../../i18n/formatter';
import { ReadingSizeCard } from './ReadingSizeCard';

const THEMES = ['system', 'light', 'dark'] as const;
const DIGIT_SAMPLES = [
  { value: 'arabic', sample: '١٢٣' },
  { value: 'western', sample: '123' },
] as const;

export function DisplaySettingsScreen(): ReactElement {
  const { t } = useFormatter();
  const { version } = useServices().appInfo;
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useAction(useSettingsStore((state) => state.updateSettings)).start;

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenContent>
        <ReadingSizeCard
          percent={settings.readingSizePercent}
          onChange={(readingSizePercent) => updateSettings({ readingSizePercent })}
        />
        <Card>
          <AppText weight="bold">{t('settings.digits')}</AppText>
          <SegmentedControl
            options={DIGIT_SAMPLES.map(({ value, sample }) => ({
              value,
              label: t(`settings.digitOptions.${value}`, { sample }),
            }))}
            value={settings.digits}
            onChange={(digits) => updateSettings({ digits })}
          />
        </Card>
        <Card>
          <AppText weight="bold">{t('settings.theme')}</AppText>
          <SegmentedControl
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Card>
        <AppText size="xs" color="textSecondary" isCentered>
          {t('settings.version', { version: isolateLeftToRight(version) })}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
