import type { TextMatcher } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RESOURCE_ICONS } from '../../components/resourceIcons';
import { useDocument } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useRecordSummaries } from '../../hooks/useRecordSummaries';
import { joinValues } from '../../i18n/formatter';
import { describeCourt } from '../../i18n/recordDescriptions';
import type { SearchKind } from '../../stores/selectors/officeSearch';
import { getExcerpt } from '../../utils/excerpt';
import { ClientCard } from '../clients/ClientCard';

interface SearchResultProps<Kind = SearchKind> {
  kind: Kind;
  id: string;
  matcher: TextMatcher;
}

interface ResultCardProps {
  kind: SearchKind;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function ResultCard({ kind, title, subtitle, onPress }: ResultCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <ListRow icon={RESOURCE_ICONS[kind]} title={title} subtitle={subtitle} />
    </Card>
  );
}

function ClientResult({ id }: { id: string }): ReactElement | undefined {
  const client = useRecord('clients', id);
  return client && <ClientCard client={client} />;
}

function CaseResult({ id }: { id: string }): ReactElement | null {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const getSummary = useRecordSummaries();
  const courtCase = useRecord('cases', id);
  if (courtCase === undefined) return null;
  const { title, location } = getSummary({ resource: 'cases', id });
  return (
    <ResultCard
      kind="cases"
      title={title}
      subtitle={joinValues(location, describeCourt(formatter, courtCase))}
      onPress={() => navigation.navigate('CaseDetail', { caseId: id })}
    />
  );
}

function MatterResult({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const getSummary = useRecordSummaries();
  const { title, location } = useRecords(() => getSummary({ resource: 'matters', id }));
  return (
    <ResultCard
      kind="matters"
      title={title}
      subtitle={joinValues(location, useRecord('matters', id)?.stage)}
      onPress={() => navigation.navigate('MatterDetail', { matterId: id })}
    />
  );
}

function DocumentResult({ id }: { id: string }): ReactElement | null {
  const navigation = useNavigation();
  const getSummary = useRecordSummaries();
  const document = useDocument(id);
  if (document === undefined) return null;
  const { caseId, clientId } = document;
  const filing = getSummary(
    caseId ? { resource: 'cases', id: caseId } : { resource: 'clients', id: clientId },
  );
  return (
    <ResultCard
      kind="documents"
      title={document.title}
      subtitle={joinValues(filing.title, filing.location)}
      onPress={() => navigation.navigate('Document', { documentId: id })}
    />
  );
}

function CaseChildResult({
  kind,
  id,
  matcher,
}: SearchResultProps<'litigants' | 'notes' | 'hearings'>): ReactElement | null {
  const navigation = useNavigation();
  const getSummary = useRecordSummaries();
  const record = useRecord(kind, id);
  if (record === undefined) return null;
  const { title, location } = getSummary({ resource: kind, id });
  let text = title;
  if ('text' in record) text = record.text;
  if ('result' in record) text = record.result;
  const tab = kind === 'notes' ? 'notes' : 'hearings';
  return (
    <ResultCard
      kind={kind}
      title={getExcerpt(text, matcher.findMatchIndex(text))}
      subtitle={joinValues(kind === 'hearings' && title, location)}
      onPress={() => navigation.navigate('CaseDetail', { caseId: record.caseId, tab })}
    />
  );
}

export const SearchResultCard = memo(function SearchResultCard({
  kind,
  id,
  matcher,
}: SearchResultProps): ReactElement {
  if (kind === 'clients') return <ClientResult id={id} />;
  if (kind === 'cases') return <CaseResult id={id} />;
  if (kind === 'matters') return <MatterResult id={id} />;
  if (kind === 'documents') return <DocumentResult id={id} />;
  return <CaseChildResult kind={kind} id={id} matcher={matcher} />;
});
