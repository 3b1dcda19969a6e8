import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Tab, TabList } from '../components/common/Tabs';
import { createStylesHook } from '../context/ThemeContext';
import { radii, spacing } from '../styles/theme';
import { CurrentWalkBar } from './CurrentWalkBar';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  WalkTab: 'walk',
  HistoryTab: 'history',
  CommunityTab: 'account-group-outline',
  ProfileTab: 'account-circle-outline',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(index: number): void {
    const route = state.routes[index];
    // The focused tab's stack pops to its first screen on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <CurrentWalkBar />
      <TabList style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Tab
              key={route.key}
              isSelected={isSelected}
              accessibilityLabel={label}
              onPress={() => selectTab(index)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={TAB_ICONS[name]} color={color} />
              </View>
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </Tab>
          );
        })}
      </TabList>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: { flexDirection: 'row' },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    pill: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
  }),
);
