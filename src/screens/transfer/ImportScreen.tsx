import {
  areValuesEqual,
  ProblemError,
  type ImportPreview,
  type ImportSummary,
  type SheetMapping,
} from '@dosseh/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useImportActions, useImportList, useImportPreview } from '../../hooks/useImports';
import { describeError } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import type { ImportRequest } from '../../services/api/importApi';
import { showErrorToast, type LabeledAction } from '../../utils/toast';
import { ColumnsStep } from './ColumnsStep';
import { describeCounts } from './describeCounts';
import { ErrorsStep } from './ErrorsStep';
import { ImportProgress } from './ImportProgress';
import { PreviewStep } from './PreviewStep';

function RunningStep(): ReactElement {
  const { t } = useFormatter();
  const runningImport = useImportList(true).data?.find(({ status }) => status === 'running');
  // Leaving would delete the file while it uploads, and would hide a failure.
  usePreventRemove(true, () => showErrorToast(t('transfer.waitForImport')));
  return (
    <ScreenContent>
      <Card>
        <ImportProgress progress={runningImport?.progress ?? 0} />
      </Card>
    </ScreenContent>
  );
}

function DoneStep({ summary, onFinish }: { summary: ImportSummary; onFinish: () => void }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  return (
    <ScreenContent>
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('transfer.imported')}
        message={describeCounts(formatter, summary.counts) || t('transfer.nothingNewHint')}
        action={{ label: t('transfer.finish'), onPress: onFinish }}
      />
      {summary.counts.cases > 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t('transfer.unassignedHint')}
          onPress={() => navigation.navigate('CaseDistribution')}
        />
      )}
    </ScreenContent>
  );
}

interface ImportStepsProps {
  file: Pick<ImportRequest, 'uri' | 'fileName'>;
  pickAction: LabeledAction;
  onFinish: () => void;
}

function ImportSteps({ file, pickAction, onFinish }: ImportStepsProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { runImport } = useImportActions();
  const [request, setRequest] = useState<ImportRequest>({ ...file, encoding: 'utf-8', mappings: [] });
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const { data: preview, error, isFetching, refetch } = useImportPreview(request);
  const importFile = useAction(async () => setSummary(await runImport(request)), setFailure);

  function confirmColumns({ sheets }: ImportPreview, mappings: SheetMapping[]): void {
    const previewedMappings = sheets.map(({ mapping }) => mapping);
    if (!areValuesEqual(mappings, previewedMappings)) setRequest({ ...request, mappings });
    setAreColumnsConfirmed(true);
  }

  function getRecoveryAction(): LabeledAction {
    if (!(error instanceof ProblemError) || error.problem.status >= 500)
      return { label: t('common.retry'), onPress: () => void refetch() };
    if (error.problem.code !== 'encoding_not_utf8') return pickAction;
    return {
      label: t('transfer.useWindowsEncoding', { encoding: 'Windows-1256' }),
      onPress: () => setRequest({ ...request, encoding: 'windows-1256' }),
    };
  }

  if (summary !== null) return <DoneStep summary={summary} onFinish={onFinish} />;
  if (importFile.isRunning) return <RunningStep />;
  if (preview === undefined) {
    return (
      <ScreenContent>
        {error === null || isFetching ? (
          <LoadingState message={t('transfer.reading')} />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t('transfer.unreadable')}
            message={describeError(formatter, error)}
            action={getRecoveryAction()}
          />
        )}
      </ScreenContent>
    );
  }
  if (!areColumnsConfirmed)
    return (
      <ColumnsStep
        initialSheets={preview.sheets}
        onConfirm={(mappings) => confirmColumns(preview, mappings)}
      />
    );

  const backAction = { label: t('transfer.backToColumns'), onPress: () => setAreColumnsConfirmed(false) };
  const stepProps = { preview, backAction, pickAction };
  return preview.errorCount > 0 ? (
    <ErrorsStep {...stepProps} />
  ) : (
    <PreviewStep {...stepProps} failure={failure} onImport={importFile.start} />
  );
}

export function ImportScreen({ navigation, route: { params: file } }: ScreenProps<'Import'>): ReactElement {
  const { t } = useFormatter();
  const { temporaryFiles } = useServices();
  const { pickImportFile } = useImportActions();
  useEffect(() => () => temporaryFiles.deleteFile(file.uri), [temporaryFiles, file.uri]);

  const replaceFile = useAction(async () => {
    const pickedFile = await pickImportFile();
    if (pickedFile !== undefined) navigation.setParams({ uri: pickedFile.uri, fileName: pickedFile.name });
  });

  return (
    <Screen>
      <Header title={t('transfer.importTitle')} subtitle={file.fileName} />
      <ImportSteps
        key={file.uri}
        file={file}
        pickAction={{ label: t('transfer.pickOtherFile'), onPress: replaceFile.start }}
        onFinish={() => navigation.goBack()}
      />
    </Screen>
  );
}
