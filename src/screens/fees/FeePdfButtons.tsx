import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { usePdfActions, type PdfFile } from '../../hooks/usePdfActions';
import { usePrintPage } from '../../hooks/usePrintPage';
import type { PrintPage } from '../../print/printPage';

interface FeePdfButtonsProps {
  kind: 'receipt' | 'statement';
  buildPage: () => PrintPage;
  clientId: string;
  /** Null files the saved PDF under the client. */
  caseId: string | null;
  onSaved: () => void;
}

/** Prints, shares or saves a PDF of fee data. The saved document follows the fee permission. */
export function FeePdfButtons({
  kind,
  buildPage,
  clientId,
  caseId,
  onSaved,
}: FeePdfButtonsProps): ReactElement {
  const { t } = useFormatter();
  const isReadOnly = useIsReadOnly();
  const renderPage = usePrintPage();
  const { printPdf, sharePdf, savePdf } = usePdfActions();

  async function createPdf(): Promise<PdfFile> {
    const page = buildPage();
    return { title: page.title, ...(await renderPage(page)) };
  }

  const printing = useAction(async () => printPdf(await createPdf()));
  const sharing = useAction(async () => sharePdf(await createPdf()));
  const saving = useAction(async () => {
    await savePdf(await createPdf(), { clientId, caseId, containsFees: true });
    onSaved();
  });

  return (
    <>
      <Button
        icon="print-outline"
        label={t(`fees.${kind}.print`)}
        isLoading={printing.isRunning}
        onPress={printing.start}
      />
      <Button
        variant="tinted"
        icon="share-social-outline"
        label={t(`fees.${kind}.share`)}
        isLoading={sharing.isRunning}
        onPress={sharing.start}
      />
      {!isReadOnly && (
        <Button
          variant="tinted"
          icon="folder-outline"
          label={t(`fees.${kind}.save`)}
          isLoading={saving.isRunning}
          onPress={saving.start}
        />
      )}
    </>
  );
}
