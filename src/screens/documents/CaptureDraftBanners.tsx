import type { Filing } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useCaptureStore, useFilingName } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValues } from '../../i18n/formatter';
import type { CaptureDraft } from '../../services/documents/capturePages';
import { getDraftId } from '../../stores/captureStore';

function CaptureDraftBanner({ draft: { filing, pages } }: { draft: CaptureDraft }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const details = joinValues(t('documents.pageCount', { count: pages.length }), useFilingName(filing));
  return (
    <Banner
      tone="info"
      icon="camera-outline"
      message={t('documents.capture.unfinished', { details })}
      onPress={() => navigation.navigate('DocumentCapture', filing)}
    />
  );
}

/** Leads back to the unsaved pages of `filing`, or of every case and client without it. */
export function CaptureDraftBanners({ filing }: { filing?: Filing }): ReactElement[] {
  return useCaptureStore((state) => state.drafts)
    .filter(({ id }) => filing === undefined || id === getDraftId(filing))
    .map((draft) => <CaptureDraftBanner key={draft.id} draft={draft} />);
}
