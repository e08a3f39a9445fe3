import { toLocalMobile, type Client } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useConfirm } from '../../hooks/useConfirm';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useOffice } from '../../hooks/useOffice';
import { useAccessCode } from '../../hooks/usePortalAccess';
import { createThemedStyles } from '../../hooks/useTheme';
import { isolateLeftToRight } from '../../i18n/formatter';
import { showToast } from '../../utils/toast';

interface PortalAccessSheetProps {
  client: Client;
  onClose: () => void;
}

function IssuedCode({ code, mobile }: { code: string; mobile: string }): ReactElement {
  const { t } = useFormatter();
  const { systemActions } = useServices();
  const office = useOffice().name;
  const copyText = useCopyText();
  const sharing = useAction(() =>
    systemActions.shareText(t('portalAccess.invitation', { office, mobile: toLocalMobile(mobile), code })),
  );
  return (
    <>
      <AppText size="xxl" weight="bold" color="primary" maxScale={1.3} isCentered style={useStyles().code}>
        {isolateLeftToRight(code)}
      </AppText>
      <Banner tone="warning" message={t('portalAccess.shownOnce')} />
      <Button icon="share-social-outline" label={t('portalAccess.share')} onPress={sharing.start} />
      <Button variant="tinted" icon="copy-outline" label={t('common.copy')} onPress={() => copyText(code)} />
    </>
  );
}

function AccessActions({
  client,
  onClose,
  onIssued,
}: PortalAccessSheetProps & { onIssued: (code: string) => void }): ReactElement {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const isReadOnly = useIsReadOnly();
  const { issueCode, revokeCode } = useAccessCode(client.id);

  function confirmAction(action: 'regenerate' | 'revoke'): Promise<boolean> {
    const label = t(`portalAccess.${action}`);
    return confirm({ title: label, message: t(`portalAccess.${action}Message`), confirmLabel: label });
  }

  const issuing = useAction(async () => {
    if (!client.portalEnabled || (await confirmAction('regenerate'))) onIssued(await issueCode());
  });
  const revocation = useAction(async () => {
    if (!(await confirmAction('revoke'))) return;
    await revokeCode();
    onClose();
    showToast(t('portalAccess.revoked'));
  });

  return (
    <>
      <AppText color="textSecondary">{t('portalAccess.explanation')}</AppText>
      {isReadOnly ? (
        <Banner tone="error" icon="lock-closed-outline" message={t('errors.subscription_expired')} />
      ) : (
        <Button
          icon="key-outline"
          label={t(client.portalEnabled ? 'portalAccess.regenerate' : 'portalAccess.issue')}
          isLoading={issuing.isRunning}
          onPress={issuing.start}
        />
      )}
      {client.portalEnabled && (
        <Button
          variant="danger"
          label={t('portalAccess.revoke')}
          isLoading={revocation.isRunning}
          onPress={revocation.start}
        />
      )}
    </>
  );
}

/** The code exists only in this sheet's state, so it is shown once. */
export function PortalAccessSheet({ client, onClose }: PortalAccessSheetProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const [code, setCode] = useState<string | null>(null);

  function editClient(): void {
    onClose();
    navigation.navigate('ClientForm', { clientId: client.id });
  }

  function renderContent(): ReactElement {
    if (code !== null) return <IssuedCode code={code} mobile={client.mobile} />;
    if (client.mobile === '')
      return <Banner tone="info" message={t('portalAccess.mobileRequired')} onPress={editClient} />;
    return <AccessActions client={client} onClose={onClose} onIssued={setCode} />;
  }

  return (
    <BottomSheet title={t('portalAccess.title')} subtitle={client.name} onClose={onClose}>
      {renderContent()}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    code: {
      padding: SPACING.md,
      borderRadius: RADIUS.md,
      backgroundColor: colors.primaryTint,
      letterSpacing: SPACING.xs,
    },
  }),
);
