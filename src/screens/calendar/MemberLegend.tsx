import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { createThemedStyles } from '../../hooks/useTheme';
import type { CalendarFilter } from '../../stores/selectors/calendarItems';
import { MemberDot } from './MemberDot';

interface MemberLegendProps {
  filter: CalendarFilter;
  onFilter: (uid: string | null) => void;
}

/** Names each member's colour. A tap filters the calendar by that member, and a second tap clears the filter. */
export function MemberLegend({ filter, onFilter }: MemberLegendProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useFormatter();
  const getMemberLabel = useMemberLabels();
  const activeMembers = filter.members.filter((member) => member.status === 'active');
  if (activeMembers.length < 2) return null;

  return (
    <View style={styles.legend}>
      {activeMembers.map(({ uid }) => {
        const { color, shortName } = getMemberLabel(uid);
        const isSelected = uid === filter.uid;
        return (
          <Touchable
            key={uid}
            aria-label={t('calendar.filterByMember', { name: shortName })}
            aria-selected={isSelected}
            onPress={() => onFilter(isSelected ? null : uid)}
          >
            <Row gap="xs" style={[styles.entry, isSelected && styles.selectedEntry]}>
              <MemberDot color={color} size={SPACING.sm} />
              <AppText
                size="xs"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {shortName}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      marginHorizontal: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    entry: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
    selectedEntry: { backgroundColor: colors.primaryTint },
  }),
);
