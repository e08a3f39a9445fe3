import { useState, type ReactElement } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import type { LabeledAction } from '../utils/toast';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

export interface MenuItem extends LabeledAction {
  icon: IconName;
  isDestructive?: boolean;
}

interface OptionsMenuProps {
  title: string;
  /** `false` stands for an item that does not apply. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({
  title,
  items,
  onClose,
}: OptionsMenuProps & { onClose: () => void }): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={isDestructive ? 'error' : 'primary'}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
}

/** A header's three-dot button. */
export function OptionsMenu(props: OptionsMenuProps): ReactElement | null {
  const { t } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.items.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.options')}
        color="onPrimary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
