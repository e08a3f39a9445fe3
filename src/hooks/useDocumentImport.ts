import type { Filing } from '@dosseh/domain';
import { useState } from 'react';
import { describeError } from '../i18n/errorMessages';
import { isRequestError } from '../services/api/apiClient';
import { reportError } from '../services/crashReports';
import { consumePickedFile, deriveTitle, PICKABLE_MIME_TYPES } from '../services/documents/pickedFiles';
import { MAX_CAPTURE_PAGE_COUNT } from '../stores/captureStore';
import { showToast } from '../utils/toast';
import { useAction, type Action } from './useAction';
import { useServices } from './useAppStores';
import { useCaptureDraft, useCaptureStore, useDocumentStore } from './useDocuments';
import { useFormatter } from './useFormatter';

/**
 * Opens the file picker and queues each file as an unshared document. `refusals` names each file that was not
 * accepted, with the cause. `onImported` runs when there was none.
 */
export function useFileImport(filing: Filing, onImported: () => void): Action<[]> & { refusals: string[] } {
  const services = useServices();
  const formatter = useFormatter();
  const addDocument = useDocumentStore((state) => state.addDocument);
  const [refusals, setRefusals] = useState<string[]>([]);
  const { t } = formatter;

  const action = useAction(async () => {
    const files = await services.pickers.pickFiles({ mimeTypes: PICKABLE_MIME_TYPES, allowsMultiple: true });
    const messages: string[] = [];
    for (const file of files) {
      const title = deriveTitle(file);
      try {
        await addDocument({ ...filing, title }, await consumePickedFile(services, file));
      } catch (error) {
        if (!isRequestError(error)) reportError(services, error);
        messages.push(t('documents.fileRefused', { title, cause: describeError(formatter, error) }));
      }
    }
    setRefusals(messages);
    const count = files.length - messages.length;
    if (count === 0) return;
    showToast(t('documents.importedCount', { count }));
    if (messages.length === 0) onImported();
  });
  return { ...action, refusals };
}

/** Opens the photo picker and adds the photos to the draft. `onPicked` runs before they are converted. */
export function usePhotoImport(filing: Filing, onPicked?: () => void): Action<[]> {
  const { pickers } = useServices();
  const addPages = useCaptureStore((state) => state.addPages);
  const pageCount = useCaptureDraft(filing)?.pages.length ?? 0;
  return useAction(async () => {
    // The picker takes a limit of 0 as no limit.
    const photoUris = await pickers.pickPhotos(Math.max(MAX_CAPTURE_PAGE_COUNT - pageCount, 1));
    if (photoUris.length === 0) return;
    onPicked?.();
    await addPages(filing, photoUris);
  });
}
