import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ScrollArea } from '../common/ScrollArea';
import { StatusBarScrim } from '../map/StatusBarScrim';

export const MAP_PAGE_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

interface MapPageProps {
  /** Shown in the bar once the map has scrolled away. */
  title: string;
  map: ReactNode;
  actions: { icon: IconName; accessibilityLabel: string; onPress(): void }[];
  onBack(): void;
  children: ReactNode;
}

/** A page that starts with a full-width map. Its buttons float over the map, and sit in a bar below it. */
export function MapPage({
  title,
  map,
  actions,
  onBack,
  children,
}: MapPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [mapHeight, setMapHeight] = useState(Infinity);
  const [isOverMap, setIsOverMap] = useState(true);

  return (
    <View style={styles.page}>
      <View
        style={[
          styles.bar,
          { paddingTop: top + spacing.xs },
          isOverMap ? styles.transparentBar : styles.solidBar,
        ]}
      >
        <IconButton
          isFloating={isOverMap}
          icon="arrow-left"
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
        <View aria-hidden style={styles.title}>
          {!isOverMap && (
            <AppText
              variant="subheading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </AppText>
          )}
        </View>
        {actions.map(action => (
          <IconButton key={action.icon} isFloating={isOverMap} {...action} />
        ))}
      </View>
      <ScrollArea
        onOffsetChange={offsetY =>
          setIsOverMap(offsetY + top + MAP_PAGE_BAR_HEIGHT < mapHeight)
        }
      >
        <View
          onLayout={({ nativeEvent }) =>
            setMapHeight(nativeEvent.layout.height)
          }
        >
          {map}
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollArea>
      <StatusBarScrim />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.xs,
    },
    transparentBar: { pointerEvents: 'box-none' },
    solidBar: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    title: { flex: 1, pointerEvents: 'none' },
    content: { gap: spacing.md, padding: spacing.lg },
  }),
);
