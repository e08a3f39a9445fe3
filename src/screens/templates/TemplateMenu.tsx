import { templateSchema, type LibraryTemplate } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OptionsMenu } from '../../components/OptionsMenu';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';

export function TemplateMenu({ template }: { template: LibraryTemplate }): ReactElement | null {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const { id, title, isBuiltIn } = template;
  if (useIsReadOnly()) return null;
  return (
    <OptionsMenu
      title={title}
      items={[
        !isBuiltIn && {
          icon: 'create-outline',
          label: t('templates.editTitle'),
          onPress: () => navigation.navigate('TemplateForm', { templateId: id }),
        },
        {
          icon: 'copy-outline',
          label: t('templates.copy'),
          onPress: () =>
            navigation.navigate('TemplateForm', { initialFields: templateSchema.parse(template) }),
        },
        !isBuiltIn && {
          icon: 'trash-outline',
          label: t('templates.delete'),
          isDestructive: true,
          onPress: () =>
            deleteRecord({
              resource: 'templates',
              id,
              doneMessage: t('templates.deleted'),
              onDeleted: () => navigation.goBack(),
            }),
        },
      ]}
    />
  );
}
