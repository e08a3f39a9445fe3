import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow
        {...rowProps}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={26}
            color={isChecked ? 'primary' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}
