import type { LibraryTemplate } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { MarkupView } from '../../components/MarkupView';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFilledForm } from '../../hooks/useFilledForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { FormSubject } from '../../stores/selectors/placeholderValues';
import { listLibraryTemplates } from '../../stores/selectors/templateSelectors';
import { EditTextSheet } from './EditTextSheet';
import { ExportBar } from './ExportBar';
import { MissingValueFields, SubjectPickers } from './FormValues';
import { TemplateMenu } from './TemplateMenu';

const TABS = ['values', 'preview'] as const;

function TemplateFill({
  template,
  initialSubject,
}: {
  template: LibraryTemplate;
  initialSubject: FormSubject;
}): ReactElement {
  const { t } = useFormatter();
  const filledForm = useFilledForm(template, initialSubject);
  const [tab, setTab] = useState<(typeof TABS)[number]>('values');
  const [isEditing, setIsEditing] = useState(false);
  useDiscardGuard(filledForm.isDirty);

  return (
    <Screen>
      <Header title={template.title} actions={<TemplateMenu template={template} />}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`templates.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Header>
      {tab === 'values' && (
        <ScreenContent>
          {template.caseId === null && <SubjectPickers filledForm={filledForm} />}
          <MissingValueFields filledForm={filledForm} />
        </ScreenContent>
      )}
      {tab === 'preview' && (
        <ScreenContent>
          <Button
            variant="tinted"
            icon="create-outline"
            label={t('templates.editText')}
            onPress={() => setIsEditing(true)}
          />
          <Card>
            <MarkupView markup={filledForm.markup} getValue={filledForm.getValue} />
          </Card>
        </ScreenContent>
      )}
      <ExportBar template={template} filledForm={filledForm} />
      {isEditing && <EditTextSheet filledForm={filledForm} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export function TemplateFillScreen({ route }: ScreenProps<'TemplateFill'>): ReactElement {
  const { templateId, clientId = null, caseId = null } = route.params;
  const { formatDigits } = useFormatter();
  const member = useMember();
  const currentTemplate = useRecords((records) =>
    listLibraryTemplates(records, member).find(({ id }) => id === templateId),
  );
  // A colleague who deletes the template must not take the user's typed text with it.
  const [openedTemplate] = useState(currentTemplate);
  const template = currentTemplate ?? openedTemplate;
  if (template === undefined) return <MissingRecord />;
  return (
    <TemplateFill
      template={template.isBuiltIn ? { ...template, body: formatDigits(template.body) } : template}
      // The PDF of a template that belongs to a case is filed under that case, and so keeps its access.
      initialSubject={{ clientId, caseId: template.caseId ?? caseId }}
    />
  );
}
