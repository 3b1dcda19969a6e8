import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { useMapControlInsets } from '../../hooks/useMapControlInsets';
import { floatingShadow, radii, spacing } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { ScrollArea } from '../common/ScrollArea';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { StreetCredit } from '../map/StreetCredit';
import { StreetMap, type StreetMapProps } from './StreetMap';

interface StreetMapLayoutProps {
  map: Omit<StreetMapProps, 'padding'>;
  /** Shown beside Back. */
  controls?: ReactNode;
  /** Shown below the controls. */
  banner?: ReactNode;
  /** `card` floats above a tab bar. `sheet` reaches the bottom of the window. */
  panel: 'card' | 'sheet';
  /** The main action. It stays in view while `children` scroll. */
  footer?: ReactNode;
  onBack(): void;
  children: ReactNode;
}

/** A full-screen map of streets, with a panel at the bottom. */
export function StreetMapLayout({
  map,
  controls,
  banner,
  panel,
  footer,
  onBack,
  children,
}: StreetMapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { controlTop, contentTop } = useMapControlInsets();
  const [coveredHeight, setCoveredHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <StreetMap
          {...map}
          padding={{ top: contentTop, bottom: coveredHeight }}
        />
      </View>
      <StatusBarScrim />
      <View style={[styles.header, { top: controlTop }]}>
        <View style={styles.controls}>
          <IconButton
            isFloating
            icon="arrow-left"
            accessibilityLabel={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
          {controls}
        </View>
        {banner}
      </View>
      <StreetCredit style={styles.credit} />
      <View
        onLayout={({ nativeEvent }) =>
          setCoveredHeight(nativeEvent.layout.height + spacing.md)
        }
        style={[
          styles.panel,
          styles[panel],
          { paddingBottom: spacing.lg + (panel === 'sheet' ? bottom : 0) },
        ]}
      >
        <ScrollArea contentContainerStyle={styles.content}>
          {children}
        </ScrollArea>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'flex-end' },
    header: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    controls: {
      flexDirection: 'row',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    backButton: { marginRight: 'auto' },
    credit: {
      alignSelf: 'flex-end',
      marginHorizontal: spacing.lg,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.xs,
      borderRadius: spacing.xs,
      fontSize: 10,
      backgroundColor: colors.mapLand,
    },
    panel: {
      ...floatingShadow,
      maxHeight: '66%',
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    card: {
      margin: spacing.md,
      marginTop: 0,
      borderWidth: 1,
      borderRadius: radii.card,
    },
    sheet: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: 0 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
  }),
);
