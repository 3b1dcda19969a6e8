import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitIslandFrame } from '../../community/islandPaths';
import { TOWNS_QUERY } from '../../community/queries';
import { calculateTownProgress } from '../../community/townProgress';
import { createStylesHook } from '../../context/ThemeContext';
import { useCommunityQuery } from '../../community/useCommunityQuery';
import { radii, spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { getRowLabel } from '../common/RowContent';
import { Touchable } from '../common/Touchable';
import { IslandMap } from './IslandMap';

const THUMBNAIL_FRAME = fitIslandFrame({ width: 52, height: 52 });
const COMPACT_THUMBNAIL_FRAME = fitIslandFrame({ width: 28, height: 28 });

export function AcrossIrelandLink({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const towns = useCommunityQuery(TOWNS_QUERY).snapshot?.data.towns;
  const { fraction, coveredCount, townCount } = calculateTownProgress(
    towns ?? [],
  );
  const title = t('community.ireland.title');
  const subtitle = towns
    ? t('community.ireland.progress', {
        coveredCount: formatInteger(coveredCount),
        townCount: formatInteger(townCount),
      })
    : t('community.ireland.invitation');

  return (
    <Touchable
      accessibilityLabel={getRowLabel({ title, subtitle })}
      onPress={() => navigation.navigate('AcrossIreland')}
      style={[styles.link, isCompact && styles.compactLink]}
    >
      <View style={styles.thumbnail}>
        <IslandMap
          towns={towns}
          frame={isCompact ? COMPACT_THUMBNAIL_FRAME : THUMBNAIL_FRAME}
          dotSize={1.2}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
          {title}
        </AppText>
        {!isCompact && (
          <>
            <AppText
              variant="caption"
              color="textMuted"
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
            {towns && <ProgressBar fraction={fraction} color="mapGold" />}
          </>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    compactLink: { paddingVertical: spacing.sm },
    thumbnail: {
      padding: spacing.xs,
      borderRadius: radii.input,
      backgroundColor: colors.brandSurface,
    },
    text: { flex: 1 },
    subtitle: { marginBottom: spacing.xs },
  }),
);
