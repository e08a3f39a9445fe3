import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADIUS, SHADOW, SPACING, TAB_BAR } from '../constants/theme';
import { useIsKeyboardVisible } from '../hooks/useKeyboard';
import { createThemedStyles, useColors } from '../hooks/useTheme';

export function createTabOptions(
  title: string,
  selectedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? selectedIcon : icon} size={22} color={focused ? 'primary' : 'textMuted'} />
    ),
  };
}

function TabList({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + TAB_BAR.inset }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options?.tabBarAccessibilityLabel ?? options?.title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <View>
              {options?.tabBarIcon?.({ focused: isSelected, color: '', size: 0 })}
              {options?.tabBarBadge !== undefined && <View style={styles.badge} />}
            </View>
            <AppText
              size="xs"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxScale={1.15}
            >
              {options?.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Floats over a scrim, which fades out the content that scrolls beside and below it. */
export function FloatingTabBar(props: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { background } = useColors();
  if (useIsKeyboardVisible()) return null;
  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.5]}
        style={[styles.scrim, { height: props.insets.bottom + TAB_BAR.inset + TAB_BAR.height }]}
      />
      <TabList {...props} />
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrim: { position: 'absolute', start: 0, end: 0, bottom: 0 },
    bar: {
      position: 'absolute',
      start: TAB_BAR.inset,
      end: TAB_BAR.inset,
      height: TAB_BAR.height,
      flexDirection: 'row',
      padding: SPACING.sm - 1,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: TAB_BAR.radius,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.high,
    },
    tab: { flex: 1, alignItems: 'center', borderRadius: RADIUS.xl },
    selectedTab: { backgroundColor: colors.primaryTint },
    badge: {
      position: 'absolute',
      top: -2,
      end: -4,
      width: 10,
      height: 10,
      borderRadius: RADIUS.full,
      backgroundColor: colors.accent,
    },
  }),
);
