import { hasBrokenPlaceholder, type LibraryTemplate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Expanded, Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import type { FilledForm } from '../../hooks/useFilledForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { usePdfActions, type PdfFile } from '../../hooks/usePdfActions';
import { usePrintPage } from '../../hooks/usePrintPage';
import { buildFormPage } from '../../print/formPage';
import { showErrorToast } from '../../utils/toast';

export function ExportBar({
  template: { title, containsNotes },
  filledForm,
}: {
  template: LibraryTemplate;
  filledForm: FilledForm;
}): ReactElement {
  const { t } = useFormatter();
  const isReadOnly = useIsReadOnly();
  const renderPage = usePrintPage();
  const { printPdf, sharePdf, savePdf } = usePdfActions();
  const { markup, getValue, containsFees, subject } = filledForm;

  const { start: exportPdf, isRunning } = useAction(
    async (deliverPdf: (pdf: PdfFile) => Promise<unknown>) => {
      await deliverPdf({ title, ...(await renderPage(buildFormPage(title, markup, getValue))) });
      filledForm.markExported();
    },
  );

  function saveToDocuments(): void {
    const { clientId, caseId } = subject;
    if (clientId === null) showErrorToast(t('templates.clientRequired'));
    else exportPdf((pdf) => savePdf(pdf, { clientId, caseId, containsFees, containsNotes }));
  }

  return (
    <BottomBar hasBorder>
      {hasBrokenPlaceholder(markup) ? (
        <Banner tone="error" message={t('fieldErrors.broken_placeholder')} />
      ) : (
        <Row gap="sm">
          <Expanded>
            <Button
              label={t(isReadOnly ? 'templates.print' : 'templates.savePdf')}
              isLoading={isRunning}
              onPress={isReadOnly ? () => exportPdf(printPdf) : saveToDocuments}
            />
          </Expanded>
          {!isReadOnly && (
            <IconButton
              icon="print-outline"
              color="primary"
              label={t('templates.print')}
              isDisabled={isRunning}
              onPress={() => exportPdf(printPdf)}
            />
          )}
          <IconButton
            icon="share-social-outline"
            color="primary"
            label={t('templates.share')}
            isDisabled={isRunning}
            onPress={() => exportPdf(sharePdf)}
          />
        </Row>
      )}
    </BottomBar>
  );
}
