import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordStore } from '../../hooks/useOfficeStores';

/** The offer to resend everything that a restore from backup has lost. */
export function LostRecordsOffer(): ReactElement | null {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const { lostRecords, resendLostRecords, discardLostRecords } = useRecordStore((state) => state);
  const resending = useAction(resendLostRecords);
  const discarding = useAction(async () => {
    const question = {
      title: t('sync.lost.discardTitle'),
      message: t('sync.lost.discardMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm(question)) discardLostRecords();
  });
  if (lostRecords.length === 0) return null;

  const canResend = lostRecords.some((record) => record.canResend);
  return (
    <Card>
      <AppText weight="bold">{t('sync.lost.title', { count: lostRecords.length })}</AppText>
      <AppText size="xs" color="textSecondary">
        {t(canResend ? 'sync.lost.message' : 'sync.lost.remainderMessage')}
      </AppText>
      {canResend && (
        <Button
          label={t('sync.lost.resendAll')}
          icon="cloud-upload-outline"
          isLoading={resending.isRunning}
          onPress={resending.start}
        />
      )}
      <Button variant="danger" label={t('sync.lost.discardAll')} onPress={discarding.start} />
    </Card>
  );
}
