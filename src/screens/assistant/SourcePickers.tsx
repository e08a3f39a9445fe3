import { useMemo, type ReactElement } from 'react';
import { PickerSheet } from '../../components/PickerSheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecords';
import { createCaseOptions, createDocumentOptions } from '../../stores/selectors/optionSources';

// One run draws on one case at most, so that its draft can follow that case's access. Each picker therefore
// offers only what fits the other source.

interface SourcePickerProps {
  onPick: (id: string) => void;
  onClose: () => void;
}

export function CaseSourcePicker({
  documentId,
  ...props
}: SourcePickerProps & { documentId: string | null }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const document = useRecord('documents', documentId);
  const options = useMemo(() => createCaseOptions(formatter, document), [formatter, document]);
  return <PickerSheet title={t('fieldLabels.caseId')} options={options} {...props} />;
}

export function DocumentSourcePicker({
  caseId,
  ...props
}: SourcePickerProps & { caseId: string | null }): ReactElement {
  const { t } = useFormatter();
  const courtCase = useRecord('cases', caseId);
  const options = useMemo(() => createDocumentOptions(courtCase), [courtCase]);
  return <PickerSheet title={t('assistant.uploadedDocuments')} options={options} {...props} />;
}
