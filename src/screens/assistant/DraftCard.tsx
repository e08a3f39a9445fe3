import { canReadResource, toPlainText } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Expanded, Row } from '../../components/Layout';
import { MarkupView } from '../../components/MarkupView';
import { RADIUS, SPACING } from '../../constants/theme';
import type { AssistantDraft } from '../../hooks/useAssistant';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { createThemedStyles } from '../../hooks/useTheme';
import { SaveNoteSheet } from './SaveNoteSheet';

interface DraftCardProps {
  draft: AssistantDraft;
  /** Called when the user copies the draft, saves it or takes it to the template form. */
  onUsed: () => void;
}

export function DraftCard({ draft, onUsed }: DraftCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const canReadNotes = canReadResource(useMember(), 'notes');
  const [isSavingNote, setIsSavingNote] = useState(false);
  const { markup, isComplete, restrictions } = draft;

  function copyDraft(): void {
    copyText(toPlainText(markup));
    onUsed();
  }

  function openTemplateForm(): void {
    navigation.navigate('TemplateForm', {
      initialFields: { title: '', kind: 'memorandum', body: markup, ...restrictions },
    });
    onUsed();
  }

  return (
    <Card style={styles.card}>
      <Row accessible role="alert" aria-live="polite" gap="sm" style={styles.banner}>
        <Icon name="alert-circle" color="warning" />
        <Expanded>
          <AppText weight="bold" color="warning">
            {t('assistant.draftBanner')}
          </AppText>
        </Expanded>
      </Row>
      <Column style={styles.content}>
        {!isComplete && <Banner tone="error" message={t('assistant.incomplete')} />}
        <MarkupView markup={markup} />
        <AppText size="xs" color="textSecondary">
          {t('assistant.disclaimer')}
        </AppText>
        <Row gap="sm" style={styles.actions}>
          <Button variant="tinted" label={t('common.copy')} onPress={copyDraft} style={styles.action} />
          {canReadNotes && !restrictions.containsFees && (
            <Button
              variant="tinted"
              label={t('assistant.saveAsNote')}
              onPress={() => setIsSavingNote(true)}
              style={styles.action}
            />
          )}
          <Button
            variant="tinted"
            label={t('assistant.saveAsTemplate')}
            onPress={openTemplateForm}
            style={styles.action}
          />
        </Row>
        {canReadNotes && restrictions.containsFees && (
          <AppText size="xs" color="textSecondary">
            {t('assistant.noteUnavailable')}
          </AppText>
        )}
      </Column>
      {isSavingNote && (
        <SaveNoteSheet draft={draft} onSaved={onUsed} onClose={() => setIsSavingNote(false)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
    banner: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderTopStartRadius: RADIUS.lg,
      borderTopEndRadius: RADIUS.lg,
      backgroundColor: colors.tones.warning.background,
    },
    content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    actions: { flexWrap: 'wrap' },
    action: { flexGrow: 1, paddingHorizontal: SPACING.md },
  }),
);
