import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCaptureStore, useRemovePages } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../hooks/useTheme';
import type { CaptureDraft, CapturePage } from '../../services/documents/capturePages';
import { CapturePageSheet, toJpegSource } from './CapturePageSheet';

export function CapturePageTile({ draft, page }: { draft: CaptureDraft; page: CapturePage }): ReactElement {
  const styles = useStyles();
  const { t, formatDigits } = useFormatter();
  const pageFiles = useCaptureStore((state) => state.pageFiles);
  const move = useAction(useCaptureStore((state) => state.movePage));
  const rotation = useAction(useCaptureStore((state) => state.rotatePage));
  const removePages = useRemovePages();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const thumbnail = useQuery({
    queryKey: ['pageThumbnail', page.id],
    queryFn: () => pageFiles.readThumbnail(page.id),
  });

  const number = draft.pages.indexOf(page) + 1;
  const pageName = t('documents.capture.page', { number });
  const removeLabel = t('documents.capture.remove', { number });

  return (
    <Card style={styles.card}>
      <Touchable aria-label={pageName} onPress={() => setIsEnlarged(true)} style={styles.frame}>
        {thumbnail.data !== undefined && (
          <Image
            source={toJpegSource(thumbnail.data)}
            resizeMode="contain"
            style={[styles.image, { transform: [{ rotate: `${page.rotationDegrees}deg` }] }]}
          />
        )}
        <View style={styles.number}>
          <Pill tone="primary" label={formatDigits(number)} />
        </View>
      </Touchable>
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-outline"
          color="error"
          label={removeLabel}
          onPress={() => removePages(removeLabel, draft.id, [page])}
        />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="arrow-forward"
          label={t('documents.capture.moveEarlier', { number })}
          isDisabled={number === 1}
          onPress={() => move.start(draft.id, page.id, -1)}
        />
        <IconButton
          icon="arrow-back"
          label={t('documents.capture.moveLater', { number })}
          isDisabled={number === draft.pages.length}
          onPress={() => move.start(draft.id, page.id, 1)}
        />
        <IconButton
          icon="refresh"
          label={t('documents.capture.rotate', { number })}
          onPress={() => rotation.start(draft.id, page.id)}
        />
      </View>
      {isEnlarged && <CapturePageSheet title={pageName} page={page} onClose={() => setIsEnlarged(false)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
    // A square frame holds the image at every rotation.
    frame: {
      aspectRatio: 1,
      margin: SPACING.sm,
      marginBottom: 0,
      overflow: 'hidden',
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceVariant,
    },
    image: { flex: 1 },
    number: { position: 'absolute', top: SPACING.xs, start: SPACING.xs },
    removeButton: {
      position: 'absolute',
      top: 0,
      end: 0,
      borderRadius: RADIUS.lg,
      backgroundColor: colors.surface,
    },
    controls: { flexDirection: 'row', justifyContent: 'space-evenly' },
  }),
);
