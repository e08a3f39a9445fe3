import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDocumentStore } from '../hooks/useDocuments';
import { useFormatter } from '../hooks/useFormatter';
import { Banner } from './Banner';

export function RefusedUploadsBanner(): ReactElement | null {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const count = useDocumentStore(
    (state) => state.pendingDocuments.filter(({ upload }) => upload.problem !== null).length,
  );
  if (count === 0) return null;
  return (
    <Banner
      tone="error"
      message={t('documents.reviewRefused', { unsent: t('documents.unsentCount', { count }) })}
      onPress={() => navigation.navigate('UnsentDocuments')}
    />
  );
}
