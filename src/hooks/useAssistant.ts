import {
  ASSISTANT_TASKS,
  restoreMaskedText,
  type ContentRestrictions,
  type DocumentContent,
} from '@dosseh/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getDocumentContent, runAssistant } from '../services/api/assistantApi';
import { prepareAssistantRequest, type AssistantInput } from '../stores/selectors/assistantRequest';
import { useAppForm, type AppForm } from './useAppForm';
import { useAppStores } from './useAppStores';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useRecordCache } from './useRecords';

export interface AssistantDraft {
  id: string;
  markup: string;
  isComplete: boolean;
  restrictions: ContentRestrictions;
}

export interface Assistant {
  form: AppForm<AssistantInput>;
  /** The form's current values. */
  input: AssistantInput;
  contentQuery: UseQueryResult<DocumentContent>;
  getRequestText: () => string;
  draft: AssistantDraft | null;
}

const EMPTY_INPUT: AssistantInput = {
  task: 'draft',
  prompt: '',
  pastedText: null,
  caseId: null,
  caseParts: [],
  documentId: null,
  isMasked: true,
};

const inputSchema = z
  .object({
    task: z.enum(ASSISTANT_TASKS),
    prompt: z.string().trim(),
    pastedText: z.string().trim().min(1).nullable(),
    caseId: z.string().nullable(),
    caseParts: z.array(z.string()),
    documentId: z.string().nullable(),
    isMasked: z.boolean(),
  })
  .refine(({ caseId, caseParts }) => caseId === null || caseParts.length > 0, {
    path: ['caseParts'],
    error: 'case_part_required',
  })
  .refine(({ task, prompt }) => task !== 'draft' || prompt !== '', { path: ['prompt'], error: 'required' })
  .refine(
    ({ prompt, pastedText, caseId, documentId }) => [prompt, pastedText, caseId, documentId].some(Boolean),
    {
      path: ['prompt'],
      error: 'source_required',
    },
  );

/** With `caseId`, the form starts as a summary of that case's details and results. */
export function useAssistant(caseId?: string): Assistant {
  const { api, services } = useAppStores();
  const formatter = useFormatter();
  const { t } = formatter;
  const confirm = useConfirm();
  const records = useRecordCache();
  const [draft, setDraft] = useState<AssistantDraft | null>(null);
  const form = useAppForm<AssistantInput, AssistantInput>({
    schema: inputSchema,
    defaultValues:
      caseId === undefined
        ? EMPTY_INPUT
        : { ...EMPTY_INPUT, task: 'summarize', caseId, caseParts: ['details', 'hearings'] },
    onSubmit: requestDraft,
  });
  const input = { ...EMPTY_INPUT, ...useWatch({ control: form.control }) };
  const { documentId } = input;
  const contentQuery = useQuery({
    queryKey: ['assistantDocumentContent', documentId],
    queryFn: documentId === null ? skipToken : () => getDocumentContent(api, documentId),
    staleTime: Infinity,
  });

  async function loadContent(): Promise<DocumentContent | undefined> {
    if (documentId === null) return undefined;
    // For a document that a pull has removed, the server's refusal tells the user why.
    const isLoaded = contentQuery.isSuccess && records.getRecord('documents', documentId) !== undefined;
    return (isLoaded ? contentQuery : await contentQuery.refetch({ throwOnError: true })).data;
  }

  function confirmPages(): Promise<boolean> {
    return confirm({
      title: t('assistant.confirmPagesTitle'),
      message: t('assistant.confirmPagesMessage'),
      confirmLabel: t('assistant.confirmPages'),
      isDestructive: false,
    });
  }

  async function requestDraft(values: AssistantInput): Promise<void> {
    const content = await loadContent();
    const pagesDocumentId = content?.kind === 'pages' ? (documentId ?? undefined) : undefined;
    if (pagesDocumentId !== undefined && !(await confirmPages())) return;
    const { text, originals, restrictions } = prepareAssistantRequest(records, formatter, values, content);
    const reply = await runAssistant(api, { task: values.task, text, pagesDocumentId });
    setDraft({
      id: services.createId(),
      markup: restoreMaskedText(reply.text, originals),
      isComplete: reply.isComplete,
      restrictions,
    });
  }

  return {
    form,
    input,
    contentQuery,
    draft,
    getRequestText: () => prepareAssistantRequest(records, formatter, input, contentQuery.data).text,
  };
}
