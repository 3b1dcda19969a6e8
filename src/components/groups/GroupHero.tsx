import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import type { StreetList } from '../../groups/streets';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { StreetCredit } from '../map/StreetCredit';
import { GroupHeading, type GroupHeadingProps } from './GroupHeading';
import { StreetPicture } from './StreetPicture';

/** The picture takes the height that remains after this much is left for text. */
const RESERVED_HEIGHT = 480;
const EXIT_LABELS = {
  close: 'common.close',
  'arrow-left': 'common.back',
} as const;

interface GroupHeroProps extends GroupHeadingProps {
  streetList: StreetList | undefined;
  caption: string;
  exitIcon: keyof typeof EXIT_LABELS;
  maxPictureHeight?: number;
}

/** The `hero` of a screen about one group. */
export function GroupHero({
  streetList,
  caption,
  exitIcon,
  maxPictureHeight = 200,
  ...headingProps
}: GroupHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.hero}>
      <IconButton
        icon={exitIcon}
        color="onBrandSurface"
        accessibilityLabel={t(EXIT_LABELS[exitIcon])}
        onPress={navigation.goBack}
        style={[styles.exitButton, !isLargeText && styles.overPicture]}
      />
      {!isLargeText && (
        <StreetPicture
          streetList={streetList}
          height={Math.max(
            sizes.touchTarget,
            Math.min(maxPictureHeight, height - RESERVED_HEIGHT),
          )}
        />
      )}
      <GroupHeading isLarge {...headingProps} />
      <AppText variant="caption" color="onBrandSurfaceMuted">
        {caption}
      </AppText>
      {isLargeText && <StreetCredit color="onBrandSurfaceMuted" />}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    hero: {
      padding: spacing.lg,
      paddingTop: spacing.xs,
      backgroundColor: colors.brandSurface,
    },
    exitButton: { marginLeft: -spacing.md, zIndex: 1 },
    overPicture: { marginBottom: -sizes.touchTarget },
  }),
);
