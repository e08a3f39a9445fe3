import type { Filing } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { ImportSources } from './ImportSources';

/** Stays open under a picker, because iOS dismisses a picker together with the sheet that presented it. */
export function AddDocumentSheet({ filing, onClose }: { filing: Filing; onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();

  function openScreen(name: 'DocumentCamera' | 'DocumentCapture'): void {
    onClose();
    navigation.navigate(name, filing);
  }

  return (
    <BottomSheet title={t('documents.add')} onClose={onClose}>
      <ListRow
        icon="camera-outline"
        title={t('documents.sources.camera')}
        subtitle={t('documents.sources.cameraHint')}
        onPress={() => openScreen('DocumentCamera')}
      />
      <ImportSources
        filing={filing}
        onPhotosPicked={() => openScreen('DocumentCapture')}
        onFilesImported={onClose}
      />
    </BottomSheet>
  );
}
