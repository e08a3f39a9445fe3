import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useSharedDownload, type DownloadTarget } from '../../hooks/useSharedDownload';
import { useColors } from '../../hooks/useTheme';

interface DownloadRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  target: DownloadTarget;
}

export function DownloadRow({ icon, title, subtitle, target }: DownloadRowProps): ReactElement {
  const { t } = useFormatter();
  const colors = useColors();
  const { start, isRunning, receivedMegabytes, cancelDownload } = useSharedDownload(target);
  if (!isRunning) return <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => start()} />;
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={
        receivedMegabytes === 0
          ? t('transfer.preparing')
          : t('transfer.downloading', { megabytes: receivedMegabytes })
      }
      trailing={
        <>
          <ActivityIndicator color={colors.primaryText} />
          <Button
            variant="text"
            label={t('common.cancel')}
            accessibilityLabel={t('transfer.cancelDownload', { title })}
            onPress={cancelDownload}
          />
        </>
      }
    />
  );
}
