import type { LibraryTemplate, TemplateKind } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValues } from '../../i18n/formatter';

const KIND_ICONS: Record<TemplateKind, IconName> = {
  power_of_attorney: 'ribbon-outline',
  notice: 'megaphone-outline',
  memorandum: 'reader-outline',
  other: 'document-text-outline',
};

export function TemplateCard({
  template,
  onPress,
}: {
  template: LibraryTemplate;
  onPress: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const { id, title, kind, isBuiltIn, caseId, containsFees, containsNotes } = template;
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={KIND_ICONS[kind]}
        tone={isBuiltIn ? 'primary' : 'violet'}
        title={title}
        subtitle={joinValues(!isBuiltIn && t('templates.officeTemplate'), t(`templates.kinds.${kind}`))}
        hasChevron
        trailing={
          !isBuiltIn && (
            <>
              <PendingBadge resource="templates" id={id} />
              {(caseId !== null || containsFees || containsNotes) && (
                <Pill tone="warning" label={t('templates.restricted')} />
              )}
            </>
          )
        }
      />
    </Card>
  );
}
