import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useCaptureDraft } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { CameraPanel } from './CameraPanel';
import { ImportSources } from './ImportSources';

export function DocumentCameraScreen({
  route: { params: filing },
  navigation,
}: ScreenProps<'DocumentCamera'>): ReactElement {
  const { t } = useFormatter();
  const settings = useAction(useServices().systemActions.openSettings);
  const isGranted = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const pageCount = useCaptureDraft(filing)?.pages.length ?? 0;
  // `popTo` replaces this screen when the pages' screen is not under it.
  const showPages = (): void => navigation.popTo('DocumentCapture', filing);

  function renderContent(): ReactElement {
    if (isGranted === undefined) return <LoadingState />;
    if (isGranted && !hasFailed)
      return (
        <CameraPanel
          filing={filing}
          pageCount={pageCount}
          onDone={showPages}
          onError={() => setHasFailed(true)}
        />
      );
    const cause = isGranted ? 'failed' : 'denied';
    return (
      <ScreenContent>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t(`documents.camera.${cause}Title`)}
          message={t(`documents.camera.${cause}Message`)}
          action={
            isGranted
              ? { label: t('common.retry'), onPress: () => setHasFailed(false) }
              : { label: t('documents.camera.openSettings'), onPress: settings.start }
          }
        />
        <Card>
          <ImportSources
            filing={filing}
            onPhotosPicked={showPages}
            onFilesImported={() => navigation.goBack()}
          />
        </Card>
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <Header title={t('documents.camera.title')} subtitle={t('documents.pageCount', { count: pageCount })} />
      {renderContent()}
    </Screen>
  );
}
