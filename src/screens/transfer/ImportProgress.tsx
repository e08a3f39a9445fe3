import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column, SpreadRow } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatter } from '../../hooks/useFormatter';

/** `progress` is from 0 to 1. */
export function ImportProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useFormatter();
  return (
    <Column gap="sm" accessible role="progressbar">
      <SpreadRow>
        <AppText weight="bold">{t('transfer.importing')}</AppText>
        <AppText weight="bold" color="primary">
          {t('transfer.percent', { percent: Math.floor(progress * 100) })}
        </AppText>
      </SpreadRow>
      <ProgressBar fraction={progress} />
      <AppText size="xs" color="textSecondary">
        {t('transfer.importingHint')}
      </AppText>
    </Column>
  );
}
