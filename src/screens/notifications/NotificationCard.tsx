import { toCairoDate, toCairoTime, type MemberNotification, type PushPayload } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useOpenTarget, usePayloadContent } from '../../hooks/useMemberNotifications';
import { useRecord } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';

const TILES_BY_KIND: Record<PushPayload['kind'], { icon: IconName; tone: Tone }> = {
  hearing_added: { icon: 'calendar-outline', tone: 'info' },
  hearing_changed: { icon: 'create-outline', tone: 'warning' },
  hearing_deleted: { icon: 'trash-outline', tone: 'error' },
  hearing_batch: { icon: 'layers-outline', tone: 'info' },
  message: { icon: 'chatbubble-outline', tone: 'success' },
  contact_request: { icon: 'person-add-outline', tone: 'violet' },
};

interface NotificationCardProps {
  notification: MemberNotification;
  isNew: boolean;
}

export function NotificationCard({
  notification: { payload, createdAt },
  isNew,
}: NotificationCardProps): ReactElement {
  const { t, formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const openTarget = useOpenTarget();
  const getMemberLabel = useMemberLabels();
  const { title, body, target } = usePayloadContent(payload);
  const client = useRecord('clients', 'clientId' in payload ? payload.clientId : null);
  const senderName = 'authorUid' in payload ? getMemberLabel(payload.authorUid).shortName : client?.name;

  return (
    <Card onPress={() => openTarget(target)}>
      <ListRow {...TILES_BY_KIND[payload.kind]} title={title} subtitle={body} />
      <SpreadRow>
        <IconLabel
          icon="time-outline"
          label={joinValues(
            formatRelativeDate(toCairoDate(createdAt), today),
            formatTime(toCairoTime(createdAt)),
            senderName,
          )}
        />
        {isNew && <Pill label={t('notifications.unread')} tone="warning" />}
      </SpreadRow>
    </Card>
  );
}
