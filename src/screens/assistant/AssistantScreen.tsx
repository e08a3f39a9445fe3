import { ASSISTANT_TASKS } from '@dosseh/domain';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SyncBanner } from '../../components/SyncBanner';
import { useAssistant } from '../../hooks/useAssistant';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import type { ScreenProps } from '../../navigation/routes';
import { DraftCard } from './DraftCard';
import { SourcesCard } from './SourcesCard';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>): ReactElement {
  const { t } = useFormatter();
  const isReadOnly = useIsReadOnly();
  const assistant = useAssistant(route.params?.caseId);
  const { form, input, draft } = assistant;
  const [usedDraftId, setUsedDraftId] = useState<string>();
  useDiscardGuard(draft ? draft.id !== usedDraftId : Boolean(input.prompt || input.pastedText));

  const scrollView = useRef<ScrollView>(null);
  const revealedDraftId = useRef<string>(undefined);
  function revealNewDraft({ nativeEvent }: LayoutChangeEvent): void {
    if (revealedDraftId.current === draft?.id) return;
    revealedDraftId.current = draft?.id;
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <Screen>
      <Header title={t('assistant.title')} />
      <ScreenContent ref={scrollView}>
        {isReadOnly && <SyncBanner />}
        <SegmentedControl
          options={ASSISTANT_TASKS.map((value) => ({ value, label: t(`assistant.tasks.${value}`) }))}
          value={input.task}
          onChange={(task) => form.setValue('task', task)}
        />
        <SourcesCard assistant={assistant} />
        <TextField
          control={form.control}
          name="prompt"
          kind="line"
          label={t('assistant.prompt')}
          hint={t(`assistant.promptHints.${input.task}`)}
        />
        <SubmitButton
          form={form}
          icon="sparkles"
          label={t(`assistant.run.${input.task}`)}
          isDisabled={isReadOnly}
        />
        {draft && (
          <View key={draft.id} onLayout={revealNewDraft}>
            <DraftCard draft={draft} onUsed={() => setUsedDraftId(draft.id)} />
          </View>
        )}
      </ScreenContent>
    </Screen>
  );
}
