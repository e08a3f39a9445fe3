import { useMemo, type ReactElement } from 'react';
import { PickerSheet } from '../../components/PickerSheet';
import { useCaseOptions } from '../../hooks/useCaseOptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRecordCache, useRecords } from '../../hooks/useRecords';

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
  const { t } = useFormatter();
  const document = useRecord('documents', documentId);
  const options = useCaseOptions(document?.clientId).filter(
    ({ id }) => !document?.caseId || id === document.caseId,
  );
  return <PickerSheet title={t('fieldLabels.caseId')} options={options} {...props} />;
}

export function DocumentSourcePicker({
  caseId,
  ...props
}: SourcePickerProps & { caseId: string | null }): ReactElement {
  const { t } = useFormatter();
  const cache = useRecordCache();
  const courtCase = useRecord('cases', caseId);
  const documents = useRecords((records) =>
    courtCase
      ? records
          .listChildren('documents', 'clientId', courtCase.clientId)
          .filter((document) => document.caseId === null || document.caseId === caseId)
      : records.listRecords('documents'),
  );
  const options = useMemo(
    () =>
      [...documents]
        .sort((first, second) => second.createdAt - first.createdAt)
        .map(({ id, title, clientId }) => ({
          id,
          label: title,
          description: cache.getRecord('clients', clientId)?.name,
        })),
    [documents, cache],
  );
  return <PickerSheet title={t('assistant.uploadedDocuments')} options={options} {...props} />;
}
