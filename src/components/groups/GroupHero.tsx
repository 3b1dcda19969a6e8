import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import type { StreetList } from '../../groups/streets';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { GroupHeading, type GroupHeadingProps } from './GroupHeading';
import { StreetPicture } from './StreetPicture';

const PICTURE_HEIGHT_FRACTION = 0.24;

interface GroupHeroProps extends GroupHeadingProps {
  streetList: StreetList | undefined;
  caption: string;
  onClose(): void;
}

/** The `hero` of a screen about one group. */
export function GroupHero({
  streetList,
  caption,
  onClose,
  ...headingProps
}: GroupHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <IconButton
        icon="close"
        color="onBrandSurface"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
      <StreetPicture
        streetList={streetList}
        height={(height * PICTURE_HEIGHT_FRACTION) / fontScale}
      />
      <GroupHeading isLarge {...headingProps} />
      <AppText variant="caption" color="onBrandSurfaceMuted">
        {caption}
      </AppText>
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
    closeButton: {
      position: 'absolute',
      top: spacing.xs,
      left: spacing.xs,
      zIndex: 1,
    },
  }),
);
