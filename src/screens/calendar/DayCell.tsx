import { FRIDAY, getWeekday, type CalendarDate } from '@dosseh/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useRecords } from '../../hooks/useRecords';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { joinValues } from '../../i18n/formatter';
import { summarizeDay, type CalendarFilter } from '../../stores/selectors/calendarItems';
import { MemberDot } from './MemberDot';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;
const MAX_DAY_NUMBER_SCALE = 1.6;

interface DayCellProps {
  date: CalendarDate;
  filter: CalendarFilter;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: CalendarDate) => void;
}

/** A day of the grid, with a dot for each member who has something on it. */
export const DayCell = memo(function DayCell({
  date,
  filter,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t, formatDate, formatDigits } = useFormatter();
  const getMemberLabel = useMemberLabels();
  const [itemCount, ...uids] = useRecords((records) => summarizeDay(records, date, filter));
  const markedMembers = filter.members.filter(
    ({ uid }) => uids.includes(uid) && (filter.uid === null || filter.uid === uid),
  );
  const unselectedColor = getWeekday(date) === FRIDAY ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={joinValues(
        formatDate(date, { hasWeekday: true, hasYear: false }),
        isToday && t('common.today'),
        t('calendar.itemCount', { count: itemCount }),
      )}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        weight="semibold"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxScale={MAX_DAY_NUMBER_SCALE}
      >
        {formatDigits(Number(date.slice(8)))}
      </AppText>
      <View style={styles.dots}>
        {markedMembers.slice(0, MAX_DOT_COUNT).map(({ uid }) => (
          <MemberDot
            key={uid}
            size={DOT_SIZE}
            color={isSelected ? colors.onPrimary : getMemberLabel(uid).color}
          />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: {
      minWidth: 0,
      alignItems: 'center',
      paddingBottom: DOT_SIZE,
      borderRadius: RADIUS.md,
      borderWidth: 1.5,
      borderColor: 'transparent',
    },
    today: { borderColor: colors.primaryText },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  }),
);
