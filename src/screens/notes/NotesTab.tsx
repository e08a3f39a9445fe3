import type { Note } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconLabel } from '../../components/IconLabel';
import { SpreadRow } from '../../components/Layout';
import { PendingBadge } from '../../components/PendingBadge';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useEditAction, useIsReadOnly } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import type { CaseTabProps } from '../cases/caseTabProps';
import { NoteSheet } from './NoteSheet';

function NoteCard({ note, onEdit }: { note: Note; onEdit: () => void }): ReactElement {
  const { formatDateTime } = useFormatter();
  const author = useMemberLabels()(note.createdBy);
  return (
    <Card onPress={useIsReadOnly() ? undefined : onEdit}>
      <AppText>{note.text}</AppText>
      <SpreadRow>
        <IconLabel
          icon="lock-closed-outline"
          label={joinValues(author.shortName, formatDateTime(note.createdAt))}
        />
        <PendingBadge resource="notes" id={note.id} />
      </SpreadRow>
    </Card>
  );
}

export function NotesTab({ courtCase, header }: CaseTabProps): ReactElement {
  const { t } = useFormatter();
  const notes = useRecords((records) =>
    records
      .listChildren('notes', 'caseId', courtCase.id)
      .sort((first, second) => second.createdAt - first.createdAt),
  );
  const [sheet, setSheet] = useState<{ noteId?: string } | null>(null);
  const addNote = useEditAction(t('notes.add'), () => setSheet({}));

  return (
    <>
      <ScreenList
        header={header}
        items={notes}
        renderItem={(note) => <NoteCard note={note} onEdit={() => setSheet({ noteId: note.id })} />}
        emptyState={
          <EmptyState
            icon="lock-closed-outline"
            title={t('notes.emptyTitle')}
            message={t('notes.emptyMessage')}
            action={addNote}
          />
        }
      >
        {notes.length > 0 && <SectionHeader title={t('notes.title')} action={addNote} />}
      </ScreenList>
      {sheet && <NoteSheet caseId={courtCase.id} noteId={sheet.noteId} onClose={() => setSheet(null)} />}
    </>
  );
}
