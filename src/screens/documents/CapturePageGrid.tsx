import type { Filing } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCaptureDraft } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { createThemedStyles } from '../../hooks/useTheme';
import { MAX_CAPTURE_PAGE_COUNT } from '../../stores/captureStore';
import { CapturePageTile } from './CapturePageTile';

const CELL_PADDING = SPACING.md / 2;

export function CapturePageGrid({ filing }: { filing: Filing }): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const draft = useCaptureDraft(filing);
  const isFull = draft?.pages.length === MAX_CAPTURE_PAGE_COUNT;

  return (
    <>
      <View style={styles.grid}>
        {draft?.pages.map((page) => (
          <View key={page.id} style={styles.cell}>
            <CapturePageTile draft={draft} page={page} />
          </View>
        ))}
        {!isFull && !isReadOnly && (
          <View style={styles.cell}>
            <Touchable onPress={() => navigation.navigate('DocumentCamera', filing)} style={styles.addTile}>
              <Icon name="camera-outline" size={32} color="primary" />
              <AppText weight="semibold" color="primary" isCentered>
                {t('documents.capture.addPage')}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
      {isFull && <Banner tone="info" message={t('documents.capture.pageLimit')} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '50%', padding: CELL_PADDING },
    addTile: {
      flexGrow: 1,
      minHeight: 160,
      padding: SPACING.md,
      alignItems: 'center',
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.textMuted,
      borderRadius: RADIUS.lg,
    },
  }),
);
