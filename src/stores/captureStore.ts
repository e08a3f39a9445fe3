import { MIME_TYPES, ProblemError, type DocumentDetails, type Filing } from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import type { CaptureDraft, CapturePage, CapturePageFiles } from '../services/documents/capturePages';
import type { DocumentStorage } from '../services/documents/documentStorage';
import { processAndDeleteFile } from '../services/documents/plaintextFiles';
import type { DocumentState } from './documentStore';

export const MAX_CAPTURE_PAGE_COUNT = 50;

export interface CaptureState {
  drafts: CaptureDraft[];
  /** The number of photos that are waiting to become pages. */
  pendingPhotoCount: number;
  pageFiles: Pick<CapturePageFiles, 'readImage' | 'readThumbnail'>;
  /** Converts and deletes the photos one at a time. A failed photo stops no other, and then rejects the call. */
  addPages: (filing: Filing, photoUris: readonly string[]) => Promise<void>;
  movePage: (draftId: string, pageId: string, offset: -1 | 1) => Promise<void>;
  rotatePage: (draftId: string, pageId: string) => Promise<void>;
  removePages: (draftId: string, pages: readonly CapturePage[]) => Promise<void>;
  setTitle: (draftId: string, title: string) => Promise<void>;
  /** Queues the pages as one PDF. The draft stays when that fails. */
  saveDraft: (
    draft: CaptureDraft,
    details: Filing & Pick<DocumentDetails, 'title' | 'sharedWithClient'>,
    formatFooter: (pageNumber: number) => string,
  ) => Promise<void>;
  waitForWrites: () => Promise<void>;
}

export function getDraftId({ clientId, caseId }: Filing): string {
  return caseId ?? clientId;
}

function reorderPages(pages: readonly CapturePage[], pageId: string, offset: number): CapturePage[] {
  const index = pages.findIndex(({ id }) => id === pageId);
  const result = [...pages];
  if (index >= 0) result.splice(Math.max(index + offset, 0), 0, ...result.splice(index, 1));
  return result;
}

export function createCaptureStore(
  services: AppServices,
  { drafts, pageFiles }: DocumentStorage,
  { addDocument }: Pick<DocumentState, 'addDocument'>,
): StoreApi<CaptureState> {
  function updatePages(
    draftId: string,
    computePages: (pages: CapturePage[]) => CapturePage[],
  ): Promise<void> {
    return drafts.updateItem(draftId, (draft) => {
      const pages = computePages(draft?.pages ?? []);
      return draft && pages.length > 0 ? { ...draft, pages } : undefined;
    });
  }

  /** The conversion runs inside the update, and updates run one at a time, so one photo at most is decoded. */
  function appendPage(filing: Filing, photoUri: string): Promise<void> {
    const id = getDraftId(filing);
    return drafts.updateItem(id, async (draft = { id, filing, title: '', pages: [] }) => {
      if (draft.pages.length >= MAX_CAPTURE_PAGE_COUNT) throw new ProblemError(422, 'page_limit_reached');
      return { ...draft, pages: [...draft.pages, await pageFiles.createPage(photoUri)] };
    });
  }

  const store = createStore<CaptureState>((set, get) => ({
    drafts: drafts.listItems(),
    pendingPhotoCount: 0,
    pageFiles,
    addPages: async (filing, photoUris) => {
      set({ pendingPhotoCount: get().pendingPhotoCount + photoUris.length });
      const additions = photoUris.map((uri) =>
        processAndDeleteFile(services, uri, () => appendPage(filing, uri)).finally(() =>
          set({ pendingPhotoCount: get().pendingPhotoCount - 1 }),
        ),
      );
      await Promise.allSettled(additions);
      await Promise.all(additions);
    },
    movePage: (draftId, pageId, offset) =>
      updatePages(draftId, (pages) => reorderPages(pages, pageId, offset)),
    rotatePage: (draftId, pageId) =>
      updatePages(draftId, (pages) =>
        pages.map((page) =>
          page.id === pageId ? { ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 } : page,
        ),
      ),
    removePages: async (draftId, removedPages) => {
      const removedIds = removedPages.map(({ id }) => id);
      await updatePages(draftId, (pages) => pages.filter(({ id }) => !removedIds.includes(id)));
      for (const id of removedIds) pageFiles.deletePage(id);
    },
    setTitle: (draftId, title) => drafts.updateItem(draftId, (draft) => draft && { ...draft, title }),
    saveDraft: async ({ id, pages }, details, formatFooter) => {
      const bytes = await pageFiles.createPdf(pages, formatFooter);
      await addDocument({ ...details, pages: pages.length }, { mime: MIME_TYPES.pdf, bytes });
      await get().removePages(id, pages);
    },
    waitForWrites: () => drafts.waitForUpdates(),
  }));
  drafts.onChange = () => store.setState({ drafts: drafts.listItems() });
  return store;
}
