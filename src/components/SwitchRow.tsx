import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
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
  const styles = useStyles();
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
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.switchTrack },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primaryText },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.surface },
  }),
);
