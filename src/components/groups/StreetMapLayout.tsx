import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMapControlInsets } from '../../hooks/useMapControlInsets';
import { floatingShadow, radii, spacing } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { ScrollArea } from '../common/ScrollArea';
import { MapCredit } from '../map/MapCredit';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { StreetMap, type StreetMapProps } from './StreetMap';

interface StreetMapLayoutProps {
  map: Omit<StreetMapProps, 'padding'>;
  /** Shown beside Back. */
  controls?: ReactNode;
  /** Shown below the controls, or in the panel when large text would cover the map. */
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
  const isLargeText = useIsLargeText();
  const { bottom } = useSafeAreaInsets();
  const { controlTop, contentTop } = useMapControlInsets();
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <StreetMap
          {...map}
          padding={{ top: contentTop, bottom: panelHeight + spacing.md }}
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
        {!isLargeText && banner}
      </View>
      <MapCredit style={styles.credit} />
      <View
        onLayout={({ nativeEvent }) =>
          setPanelHeight(nativeEvent.layout.height)
        }
        style={[
          styles.panel,
          styles[panel],
          { paddingBottom: spacing.lg + (panel === 'sheet' ? bottom : 0) },
        ]}
      >
        <ScrollArea contentContainerStyle={styles.content}>
          {children}
          {isLargeText && banner}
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
    credit: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
    panel: {
      ...floatingShadow,

      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    card: {
      maxHeight: '52%',
      margin: spacing.md,
      marginTop: 0,
      borderWidth: 1,
      borderRadius: radii.card,
    },
    sheet: {
      maxHeight: '66%',
      borderTopWidth: 1,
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
