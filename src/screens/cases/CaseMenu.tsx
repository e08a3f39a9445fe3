import type { Case } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OptionsMenu } from '../../components/OptionsMenu';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { describeCase } from '../../i18n/recordDescriptions';

export function CaseMenu({ courtCase }: { courtCase: Case }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const canEdit = !useIsReadOnly();
  const deleteRecord = useDeleteRecord();

  function deleteCase(): void {
    deleteRecord({
      resource: 'cases',
      id: courtCase.id,
      confirmation: { title: t('cases.delete'), message: t('cases.deleteMessage') },
      doneMessage: t('cases.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  return (
    <OptionsMenu
      title={describeCase(formatter, courtCase)}
      items={[
        {
          icon: 'documents-outline',
          label: t('templates.fillForm'),
          onPress: () =>
            navigation.navigate('TemplateList', { clientId: courtCase.clientId, caseId: courtCase.id }),
        },
        canEdit && {
          icon: 'sparkles-outline',
          label: t('assistant.summarizeCase'),
          onPress: () => navigation.navigate('Assistant', { caseId: courtCase.id }),
        },
        canEdit && {
          icon: 'create-outline',
          label: t('cases.editTitle'),
          onPress: () => navigation.navigate('CaseForm', { caseId: courtCase.id }),
        },
        {
          icon: 'time-outline',
          label: t('history.title'),
          onPress: () => navigation.navigate('History', { resource: 'cases', id: courtCase.id }),
        },
        canEdit && {
          icon: 'trash-outline',
          label: t('cases.delete'),
          isDestructive: true,
          onPress: deleteCase,
        },
      ]}
    />
  );
}
