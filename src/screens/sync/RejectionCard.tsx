import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordStore } from '../../hooks/useOfficeStores';
import { describeProblem } from '../../i18n/errorMessages';
import type { Rejection } from '../../services/sync/changeQueue';
import { useChangeText } from './useChangeText';

/** A change that the server refused, with its cause and its text. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const confirm = useConfirm();
  const copyText = useCopyText();
  const retryRejection = useRecordStore((state) => state.retryRejection);
  const dismissRejection = useRecordStore((state) => state.dismissRejection);
  const changeText = useChangeText(rejection.change.fields);

  const retry = useAction(() => retryRejection(rejection));
  const dismissal = useAction(async () => {
    const question = {
      title: t('sync.dismissTitle'),
      message: t('sync.dismissMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm(question)) dismissRejection(rejection);
  });

  return (
    <Card>
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={t(`resourceLabels.${rejection.change.resource}`)}
        subtitle={describeProblem(formatter, rejection.problem)}
      />
      <AppText selectable>{changeText}</AppText>
      <EqualColumns gap="sm">
        <Button variant="tinted" label={t('sync.sendAgain')} onPress={retry.start} />
        <Button variant="tinted" label={t('common.copy')} onPress={() => copyText(changeText)} />
        <Button variant="danger" label={t('sync.dismiss')} onPress={dismissal.start} />
      </EqualColumns>
    </Card>
  );
}
