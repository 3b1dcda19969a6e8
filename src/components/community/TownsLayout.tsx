import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import { createStylesHook } from '../../context/ThemeContext';
import type { CommunityQueryResult } from '../../community/useCommunityQuery';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { QueryContent } from './QueryContent';

interface TownsLayoutProps {
  title: string;
  hero: ReactNode;
  result: CommunityQueryResult<unknown>;
  /** Shown once `result` has data. */
  children: ReactNode;
}

/** The layout that the Across Ireland and County screens share. */
export function TownsLayout({
  title,
  hero,
  result,
  children,
}: TownsLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // Without data, the hero would push the failure message off the screen.
  const showsHero = result.snapshot !== undefined || result.failure === null;

  return (
    <Screen
      header={
        <View style={styles.header}>
          <ScreenHeader
            title={title}
            color="onBrandSurface"
            onBack={navigation.goBack}
          />
        </View>
      }
      hero={<View style={styles.hero}>{showsHero && hero}</View>}
    >
      <QueryContent result={result}>
        {children}
        <AppText variant="caption" color="textMuted">
          {t('community.ireland.explanation', { days: ROUTE_WINDOW_DAYS })}
        </AppText>
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: { backgroundColor: colors.brandSurface },
    hero: {
      marginBottom: spacing.sm,
      backgroundColor: colors.brandSurface,
    },
  }),
);
