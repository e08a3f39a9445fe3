import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Card } from '../../components/Card';
import { OfficeSubmitButton } from '../../components/form/OfficeSubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { usePhotoImport } from '../../hooks/useDocumentImport';
import { useCaptureDraft, useCaptureStore, useFilingName, useRemovePages } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { getDraftId } from '../../stores/captureStore';
import { getCurrentClientId } from '../../stores/selectors/documentSelectors';
import { showToast } from '../../utils/toast';
import { CapturePageGrid } from './CapturePageGrid';
import { documentFormSchema } from './DocumentSheet';

/** Leaving asks nothing, because the pages and the title stay as a draft. */
export function DocumentCaptureScreen({
  route: { params: filing },
  navigation,
}: ScreenProps<'DocumentCapture'>): ReactElement {
  const { t } = useFormatter();
  const draft = useCaptureDraft(filing);
  const { pendingPhotoCount, saveDraft, setTitle } = useCaptureStore((state) => state);
  const removePages = useRemovePages();
  const pickPhotos = useEditAction(t('documents.sources.photos'), usePhotoImport(filing).start);
  // Sharing is meant for the client that the case had when this screen opened.
  const [clientId] = useState(useRecords((records) => getCurrentClientId(records, filing)));
  const total = draft?.pages.length ?? 0;
  const discardLabel = t('documents.capture.discard');

  const form = useAppForm({
    schema: documentFormSchema,
    defaultValues: { title: draft?.title ?? '', sharedWithClient: false },
    onSubmit: async (values) => {
      if (draft === undefined) return;
      const formatFooter = (number: number): string => t('documents.pageNumber', { number, total });
      await saveDraft(draft, { ...filing, clientId, ...values }, formatFooter);
      showToast(t('documents.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const storeTitle = useEffectEvent(
    useAction(() => setTitle(getDraftId(filing), form.getValues('title'))).start,
  );
  useEffect(() => navigation.addListener('beforeRemove', () => storeTitle()), [navigation]);

  return (
    <Screen>
      <Header
        title={t('documents.capture.title')}
        subtitle={useFilingName(filing)}
        actions={
          <>
            {pickPhotos && <IconButton icon="images-outline" color="onPrimary" {...pickPhotos} />}
            {draft && (
              <IconButton
                icon="trash-outline"
                color="onPrimary"
                label={discardLabel}
                onPress={() => removePages(discardLabel, draft.id, draft.pages)}
              />
            )}
          </>
        }
      />
      <ScreenContent>
        <SyncBanner />
        <CapturePageGrid filing={filing} />
        <TextField control={form.control} name="title" label={t('documents.name')} />
        <Card>
          <SwitchField
            control={form.control}
            name="sharedWithClient"
            label={t('documents.share')}
            hint={t('documents.shareHint')}
          />
        </Card>
      </ScreenContent>
      <BottomBar hasBorder>
        {form.hasFieldErrors && <Banner tone="error" message={t('documents.capture.checkTitle')} />}
        <OfficeSubmitButton
          form={form}
          label={
            pendingPhotoCount > 0
              ? t('documents.capture.converting', { total: pendingPhotoCount })
              : t('documents.capture.save', { count: total })
          }
          isDisabled={total === 0 || pendingPhotoCount > 0}
        />
      </BottomBar>
    </Screen>
  );
}
