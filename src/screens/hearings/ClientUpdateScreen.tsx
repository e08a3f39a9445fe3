import { messageSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EqualColumns } from '../../components/Layout';
import { MissingRecord } from '../../components/MissingRecord';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useOffice } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { useSendMessage } from '../../hooks/useSendMessage';
import type { ScreenProps } from '../../navigation/routes';
import { showErrorToast, showToast } from '../../utils/toast';
import { buildWhatsAppUrl, composeClientUpdate, type ClientUpdate } from './clientUpdateText';

const formSchema = z.object({ text: messageSchema.shape.text.min(1) });

function ClientUpdateForm(update: ClientUpdate): ReactElement {
  const { client } = update;
  const formatter = useFormatter();
  const { t } = formatter;
  const { systemActions } = useServices();
  const isReadOnly = useIsReadOnly();
  const canUsePortal = client.portalEnabled && !isReadOnly;
  const sendMessage = useSendMessage();
  const copyText = useCopyText();
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { text: composeClientUpdate(formatter, update, useOffice().name) },
    onSubmit: async ({ text }) => {
      await sendMessage(client.id, text);
      showToast(t('clientUpdate.portalSaved'));
    },
  });
  const whatsApp = useAction(
    async () => {
      if (!(await form.trigger())) return;
      await systemActions.openUrl(buildWhatsAppUrl(client.mobile, form.getValues('text')));
      form.reset(form.getValues());
    },
    () => showErrorToast(t('clientUpdate.whatsAppFailed')),
  );

  // The main action is the portal where the client has one, and WhatsApp otherwise.
  return (
    <FormScreen
      title={t('clientUpdate.title')}
      subtitle={client.name}
      form={canUsePortal ? form : { ...form, submit: whatsApp.start }}
      requiresSubscription={false}
      submitLabel={t(canUsePortal ? 'clientUpdate.sendByPortal' : 'clientUpdate.sendByWhatsApp')}
    >
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('clientUpdate.text')}
        hint={t('clientUpdate.textHint')}
      />
      <EqualColumns gap="sm">
        {canUsePortal && (
          <Button
            variant="tinted"
            icon="logo-whatsapp"
            label={t('clientUpdate.sendByWhatsApp')}
            onPress={whatsApp.start}
          />
        )}
        <Button
          variant="tinted"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copyText(form.getValues('text'))}
        />
      </EqualColumns>
      {!canUsePortal && (
        <Banner tone="neutral" icon="information-circle-outline" message={t('clientUpdate.portalDisabled')} />
      )}
    </FormScreen>
  );
}

export function ClientUpdateScreen({ route }: ScreenProps<'ClientUpdate'>): ReactElement {
  const hearing = useRecord('hearings', route.params.hearingId);
  const courtCase = useRecord('cases', hearing?.caseId);
  const client = useRecord('clients', courtCase?.clientId);
  if (!hearing || !courtCase || !client) return <MissingRecord />;
  // The key discards a text that was composed for another client or hearing.
  return (
    <ClientUpdateForm
      key={`${client.id}/${hearing.id}`}
      client={client}
      courtCase={courtCase}
      hearing={hearing}
    />
  );
}
