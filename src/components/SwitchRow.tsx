import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '../hooks/useTheme';
import { Expanded, Row } from './Layout';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row>
        <Expanded>
          <ListRow title={title} subtitle={subtitle} />
        </Expanded>
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: colors.textMuted, true: colors.primary }}
            thumbColor={colors.onPrimary}
          />
        </View>
      </Row>
    </Touchable>
  );
}
