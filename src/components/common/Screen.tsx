import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { spacing } from '../../styles/theme';
import { BrandStatusBar } from './BrandStatusBar';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** A full-width block on the brand colour that scrolls with the content. */
  hero?: ReactNode;
  /** A full-width block that starts under the status bar and scrolls with the content. */
  cover?: ReactNode;
  /** Fixed below the content and above the keyboard. Holds the main action. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding, as a list needs. */
  isScrollable?: boolean;
}

/** Applies the safe area, the margins and keyboard avoidance. */
export function Screen({
  children,
  header,
  hero,
  cover,
  footer,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hero ? (
        <BrandStatusBar />
      ) : (
        <View style={!cover && { height: insets.top }} />
      )}
      {header}
      {isScrollable ? (
        <ScrollArea contentContainerStyle={styles.scrollContent}>
          {hero ?? cover}
          <View style={[styles.content, !!cover && styles.belowCover]}>
            {children}
          </View>
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!hasTabBar && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.sm,
    },
    belowCover: { paddingTop: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  }),
);
