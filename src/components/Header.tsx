import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { BACK_ICON } from './Icon';
import { IconButton } from './IconButton';
import { Expanded, Row } from './Layout';

// A title is already large, and a header must leave room for the content.
const MAX_TITLE_SCALE = 1.5;
/** A title of more characters, such as a company's name, is set in a smaller size. */
const LONG_TITLE_LENGTH = 45;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the first line. */
  actions?: ReactNode;
  children?: ReactNode;
}

interface HeaderTitleProps extends Pick<HeaderProps, 'title' | 'subtitle'> {
  isCompact?: boolean;
  /** Limits the subtitle's reading size too, for a header that does not scroll away. */
  isFixed?: boolean;
}

function usePaddingTop(): number {
  return Math.max(useSafeAreaInsets().top, SPACING.md) + SPACING.xs;
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <View style={useStyles().backButton}>
      <IconButton
        icon={BACK_ICON}
        label={t('common.back')}
        color="onPrimary"
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

export function HeaderTitle({
  title,
  subtitle,
  isCompact = false,
  isFixed = false,
}: HeaderTitleProps): ReactElement {
  const [size, longTitleSize] = isCompact ? (['lg', 'sm'] as const) : (['xl', 'md'] as const);
  return (
    <View>
      <AppText
        role="heading"
        size={title.length > LONG_TITLE_LENGTH ? longTitleSize : size}
        weight="bold"
        color="onPrimary"
        maxScale={MAX_TITLE_SCALE}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText size="xs" color="onPrimaryMuted" maxScale={isFixed ? MAX_TITLE_SCALE : undefined}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

/** The solid header of list and form screens. A tab's own screen sets `isRoot` and has no back button. */
export function Header({
  title,
  subtitle,
  actions,
  children,
  isRoot = false,
}: HeaderProps & { isRoot?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.solid, { paddingTop: usePaddingTop() }]}>
      <Row gap="xs" style={styles.titleRow}>
        {!isRoot && <BackButton />}
        <Expanded>
          <HeaderTitle title={title} subtitle={subtitle} isCompact={!isRoot} isFixed />
        </Expanded>
        {actions}
      </Row>
      {children}
    </View>
  );
}

export function GradientHeader({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.header, colors.headerGradientEnd]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={[useStyles().gradient, { paddingTop: usePaddingTop() }, style]}
    >
      {children}
    </LinearGradient>
  );
}

/** The gradient header of a record's screen. It scrolls with the content. */
export function DetailHeader({ title, subtitle, actions, children }: HeaderProps): ReactElement {
  return (
    <GradientHeader>
      <View>
        <Row gap="xs" style={useStyles().detailActions}>
          <BackButton />
          <Expanded />
          {actions}
        </Row>
        <HeaderTitle title={title} subtitle={subtitle} />
      </View>
      {children}
    </GradientHeader>
  );
}

/** The gradient header of the signed-in person, whose name is `title`. */
export function AccountHeader({ title, subtitle, children }: Omit<HeaderProps, 'actions'>): ReactElement {
  return (
    <GradientHeader>
      <Row>
        <Avatar name={title} isOnHeader />
        <Expanded>
          <HeaderTitle title={title} subtitle={subtitle} isCompact />
          {children}
        </Expanded>
      </Row>
    </GradientHeader>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    solid: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.sm,
      backgroundColor: colors.header,
    },
    titleRow: { minHeight: TOUCH_TARGET_SIZE },
    backButton: { marginStart: -SPACING.md },
    detailActions: { marginEnd: -SPACING.md },
    gradient: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingBottom: SPACING.xl,
      borderBottomLeftRadius: RADIUS.xl,
      borderBottomRightRadius: RADIUS.xl,
    },
  }),
);
