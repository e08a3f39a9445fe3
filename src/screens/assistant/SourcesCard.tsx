import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { SwitchField } from '../../components/form/SwitchField';
import { EqualColumns } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import type { Assistant } from '../../hooks/useAssistant';
import { useFormatter } from '../../hooks/useFormatter';
import { CaseSourcePicker, DocumentSourcePicker } from './SourcePickers';
import { CaseSource, DocumentSource, SOURCE_FIELDS, TextSource, type SourceField } from './SourceRows';

function RequestSheet({ assistant, onClose }: { assistant: Assistant; onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const content = assistant.contentQuery.data;
  return (
    <BottomSheet title={t('assistant.sourcesTitle')} onClose={onClose}>
      {content?.kind === 'pages' && (
        <Banner tone="warning" message={t('assistant.sentAsPages', { count: content.pageCount })} />
      )}
      {assistant.input.documentId !== null && content === undefined && (
        <Banner tone="warning" message={t('assistant.documentNotRead')} />
      )}
      <AppText>{assistant.getRequestText()}</AppText>
    </BottomSheet>
  );
}

export function SourcesCard({ assistant }: { assistant: Assistant }): ReactElement {
  const { t } = useFormatter();
  const { form, input } = assistant;
  const [sheet, setSheet] = useState<'caseId' | 'documentId' | 'request' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const unusedFields = SOURCE_FIELDS.filter((field) => input[field] === null);

  function addSource(field: SourceField): void {
    if (field === 'pastedText') form.setValue(field, '');
    else setSheet(field);
  }

  function pickCase(caseId: string): void {
    form.setValue('caseParts', ['details']);
    form.setValue('caseId', caseId);
  }

  return (
    <Card>
      <SectionHeader
        title={t('assistant.sourcesTitle')}
        action={{ label: t('assistant.showRequest'), onPress: () => setSheet('request') }}
      />
      {unusedFields.length === SOURCE_FIELDS.length && (
        <AppText size="xs" color="textSecondary">
          {t('assistant.noSources')}
        </AppText>
      )}
      {input.pastedText !== null && <TextSource assistant={assistant} />}
      {input.caseId !== null && <CaseSource assistant={assistant} />}
      {input.documentId !== null && <DocumentSource assistant={assistant} />}
      <EqualColumns gap="sm">
        {unusedFields.map((field) => {
          const source = t(`assistant.sources.${field}`);
          return (
            <Button
              key={field}
              variant="tinted"
              icon="add"
              label={source}
              accessibilityLabel={t('assistant.addSource', { source })}
              onPress={() => addSource(field)}
            />
          );
        })}
      </EqualColumns>
      <Divider />
      <SwitchField
        control={form.control}
        name="isMasked"
        label={t('assistant.mask')}
        hint={t('assistant.maskHint')}
      />
      {sheet === 'caseId' && (
        <CaseSourcePicker documentId={input.documentId} onPick={pickCase} onClose={closeSheet} />
      )}
      {sheet === 'documentId' && (
        <DocumentSourcePicker
          caseId={input.caseId}
          onPick={(id) => form.setValue('documentId', id)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'request' && <RequestSheet assistant={assistant} onClose={closeSheet} />}
    </Card>
  );
}
