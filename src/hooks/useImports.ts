import {
  MAX_IMPORT_FILE_BYTES,
  MIME_TYPES,
  ProblemError,
  SECOND_MS,
  type ImportPreview,
  type ImportSummary,
  type ImportUndoResult,
} from '@dosseh/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listImports,
  previewImport,
  runImport,
  undoImport,
  type ImportRequest,
} from '../services/api/importApi';
import type { PickedFile } from '../services/native/pickers';
import { useAppStores } from './useAppStores';
import { useSyncStore } from './useOfficeStores';

const IMPORTS_KEY = ['imports'];

// Android's file providers disagree on the type of a CSV file.
const PICKED_MIME_TYPES = [
  MIME_TYPES.xlsx,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

interface ImportActions {
  /** Resolves with undefined when the user cancels. The caller deletes the file. */
  pickImportFile: () => Promise<PickedFile | undefined>;
  runImport: (request: ImportRequest) => Promise<ImportSummary>;
  undoImport: (id: string) => Promise<ImportUndoResult>;
}

/** Refreshes every second while an import runs, or while `expectsRunningImport`. */
export function useImportList(expectsRunningImport = false): UseQueryResult<ImportSummary[]> {
  const { api } = useAppStores();
  return useQuery({
    queryKey: IMPORTS_KEY,
    queryFn: () => listImports(api),
    refetchInterval: ({ state }) =>
      expectsRunningImport || state.data?.some(({ status }) => status === 'running') ? SECOND_MS : false,
  });
}

export function useImportPreview(request: ImportRequest): UseQueryResult<ImportPreview> {
  const stores = useAppStores();
  return useQuery({
    queryKey: ['importPreview', request],
    queryFn: ({ signal }) => previewImport(stores, request, signal),
    // Each fetch uploads the whole file.
    staleTime: Infinity,
  });
}

export function useImportActions(): ImportActions {
  const stores = useAppStores();
  const requestSync = useSyncStore((state) => state.requestSync);
  const { api, queryClient, services } = stores;

  /** The server must have this phone's queued changes before it decides what to add or to delete. */
  async function changeOffice<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    await requestSync();
    try {
      return await sendRequest();
    } finally {
      void requestSync();
      void queryClient.invalidateQueries({ queryKey: IMPORTS_KEY });
    }
  }

  return {
    pickImportFile: async () => {
      const [file] = await services.pickers.pickFiles({
        mimeTypes: PICKED_MIME_TYPES,
        allowsMultiple: false,
      });
      if (file === undefined || file.byteCount <= MAX_IMPORT_FILE_BYTES) return file;
      services.temporaryFiles.deleteFile(file.uri);
      throw new ProblemError(413, 'import_file_too_large');
    },
    runImport: (request) => changeOffice(() => runImport(stores, request)),
    undoImport: (id) => changeOffice(() => undoImport(api, id)),
  };
}
