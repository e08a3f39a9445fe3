import { canReadResource } from '@dosseh/domain';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { MultiChipField } from '../../components/form/ChipField';
import { FieldFrame, useField } from '../../components/form/Field';
import { AppTextInput, InputBox } from '../../components/form/InputBox';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Expanded, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import type { Assistant } from '../../hooks/useAssistant';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { describeError } from '../../i18n/errorMessages';
import { describeCase } from '../../i18n/recordDescriptions';
import { CASE_PARTS, type AssistantInput } from '../../stores/selectors/assistantRequest';

export const SOURCE_FIELDS = ['pastedText', 'caseId', 'documentId'] as const;
export type SourceField = (typeof SOURCE_FIELDS)[number];

const SOURCE_ICONS: Record<SourceField, IconName> = {
  pastedText: 'reader-outline',
  caseId: 'briefcase-outline',
  documentId: 'document-text-outline',
};
const TEXT_INPUT_STYLE = { minHeight: 120, maxHeight: 240 };

interface SourceRowProps {
  assistant: Assistant;
  field: SourceField;
  /** Undefined when the record is no longer available. */
  title: string | undefined;
  subtitle?: string;
  children: ReactNode;
}

function SourceRow({ assistant, field, title, subtitle, children }: SourceRowProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Expanded>
          <ListRow
            icon={SOURCE_ICONS[field]}
            title={title ?? t('common.missingRecordTitle')}
            subtitle={subtitle}
          />
        </Expanded>
        <IconButton
          icon="close"
          label={t('assistant.removeSource', { source: t(`assistant.sources.${field}`) })}
          onPress={() => assistant.form.setValue(field, null)}
        />
      </Row>
      {children}
    </Column>
  );
}

export function TextSource({ assistant }: { assistant: Assistant }): ReactElement {
  const { t } = useFormatter();
  const { value, setValue, inputRef, errorCode } = useField<AssistantInput, AssistantInput, string | null>({
    control: assistant.form.control,
    name: 'pastedText',
  });
  return (
    <SourceRow assistant={assistant} field="pastedText" title={t('assistant.pastedText')}>
      <FieldFrame errorCode={errorCode}>
        <InputBox hasError={errorCode !== undefined}>
          <AppTextInput
            ref={inputRef}
            multiline
            aria-label={t('assistant.pastedText')}
            value={value ?? ''}
            onChangeText={setValue}
            style={TEXT_INPUT_STYLE}
          />
        </InputBox>
      </FieldFrame>
    </SourceRow>
  );
}

export function CaseSource({ assistant }: { assistant: Assistant }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const canReadNotes = canReadResource(useMember(), 'notes');
  const courtCase = useRecord('cases', assistant.input.caseId);
  const client = useRecord('clients', courtCase?.clientId);
  return (
    <SourceRow
      assistant={assistant}
      field="caseId"
      title={courtCase && describeCase(formatter, courtCase)}
      subtitle={client?.name}
    >
      <MultiChipField
        control={assistant.form.control}
        name="caseParts"
        label={t('assistant.casePartsLabel')}
        options={CASE_PARTS.filter((part) => canReadNotes || part !== 'notes').map((part) => ({
          value: part,
          label: t(`assistant.caseParts.${part}`),
        }))}
      />
    </SourceRow>
  );
}

export function DocumentSource({ assistant }: { assistant: Assistant }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const document = useRecord('documents', assistant.input.documentId);
  const { data: content, error, isFetching, refetch } = assistant.contentQuery;

  function describeContent(): string | undefined {
    if (content === undefined) return isFetching ? t('assistant.readingDocument') : undefined;
    return content.kind === 'text'
      ? t('assistant.sentAsText')
      : t('assistant.sentAsPages', { count: content.pageCount });
  }

  return (
    <SourceRow assistant={assistant} field="documentId" title={document?.title} subtitle={describeContent()}>
      {error && !isFetching && (
        <Banner
          tone="error"
          icon="refresh"
          message={describeError(formatter, error)}
          onPress={() => void refetch()}
        />
      )}
    </SourceRow>
  );
}
