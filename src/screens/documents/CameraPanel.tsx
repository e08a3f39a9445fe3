import type { Filing } from '@dosseh/domain';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Expanded, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useCaptureStore } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import type { ViewfinderHandle } from '../../services/native/camera';
import { MAX_CAPTURE_PAGE_COUNT } from '../../stores/captureStore';

const SHUTTER_SIZE = 72;

interface CameraPanelProps {
  filing: Filing;
  pageCount: number;
  onDone: () => void;
  onError: () => void;
}

/** The viewfinder and its controls. Each photo is on disk as a page before the shutter works again. */
export function CameraPanel({ filing, pageCount, onDone, onError }: CameraPanelProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useFormatter();
  const { camera, systemActions } = useServices();
  const addPages = useCaptureStore((state) => state.addPages);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFull = pageCount >= MAX_CAPTURE_PAGE_COUNT;

  const capture = useAction(async () => {
    if (viewfinder.current === null) return;
    await addPages(filing, [await viewfinder.current.takePhoto()]);
    await systemActions.playSuccessHaptic();
  });

  return (
    <>
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinder}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      </View>
      <BottomBar hasBorder>
        {isFull && <Banner tone="info" message={t('documents.capture.pageLimit')} />}
        <Row gap="xxl">
          <Expanded>
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              label={t(isTorchOn ? 'documents.camera.torchOff' : 'documents.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Expanded>
          <Touchable
            aria-label={t('documents.camera.takePhoto')}
            disabled={!isReady || isFull || capture.isRunning}
            onPress={capture.start}
            style={styles.shutter}
          >
            {capture.isRunning ? (
              <ActivityIndicator color={colors.onAccent} />
            ) : (
              <Icon name="camera" size={32} color="onAccent" />
            )}
          </Touchable>
          <Expanded>
            <Button
              label={t('documents.camera.done')}
              isDisabled={pageCount === 0 || capture.isRunning}
              onPress={onDone}
            />
          </Expanded>
        </Row>
      </BottomBar>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    viewfinder: { flex: 1, backgroundColor: colors.onAccent },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      alignItems: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.accent,
    },
  }),
);
