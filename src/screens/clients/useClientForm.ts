import { clientSchema, pickChangedFields, toLocalMobile, type Client } from '@dosseh/domain';
import type { z } from 'zod';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useEnsureConflictCheck } from '../../hooks/useConflictCheck';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';

const formSchema = clientSchema.omit({ portalEnabled: true });

export interface ClientForm {
  id: string;
  original: Client | undefined;
  form: AppForm<z.input<typeof formSchema>, z.output<typeof formSchema>>;
}

interface ClientFormOptions {
  /** Undefined adds a client. */
  clientId?: string;
  initialName?: string;
  onSaved?: (clientId: string) => void;
}

export function useClientForm({ clientId, initialName = '', onSaved }: ClientFormOptions): ClientForm {
  const saveEdits = useSaveEdits();
  const ensureConflictCheck = useEnsureConflictCheck();
  const { id, original } = useDraft('clients', clientId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      name: original?.name ?? initialName,
      mobile: toLocalMobile(original?.mobile ?? ''),
      nationalId: original?.nationalId ?? '',
      address: original?.address ?? '',
    },
    onSubmit: async (values) => {
      const fields = pickChangedFields(original, values);
      await saveEdits([{ resource: 'clients', id, fields }]);
      if (fields.name !== undefined) await ensureConflictCheck(id, { party: 'client', name: fields.name });
      onSaved?.(id);
    },
  });
  return { id, original, form };
}
