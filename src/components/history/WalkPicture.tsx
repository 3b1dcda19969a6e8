import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { usePreferences } from '../../preferences/usePreferences';
import { radii, spacing } from '../../styles/theme';
import type { WalkDetails } from '../../types/walk';
import {
  formatDistance,
  formatDuration,
  METERS_PER_UNIT,
} from '../../utils/format';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { PictureLandscape, PictureRoute } from './WalkPictureDrawings';

const MAX_LARGE_TITLE_LENGTH = 30;

interface WalkPictureProps {
  /** The part to capture. It has square corners, which every app shows alike. */
  ref: Ref<View>;
  walk: Pick<WalkDetails, 'localDate' | 'distanceM' | 'movingSeconds'>;
  title: string;
  /** Null while loading. With none, a landscape is drawn. */
  polylines: readonly string[] | null;
}

/** The picture is the same at any system text size. */
function PictureText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText color="onBrandSurface" maxFontSizeMultiplier={1} {...props} />
  );
}

function PictureFigure(props: { value: string; label: string }): ReactElement {
  return (
    <View>
      <PictureText variant="figureSmall">{props.value}</PictureText>
      <PictureText variant="caption" color="onBrandSurfaceMuted">
        {props.label}
      </PictureText>
    </View>
  );
}

/** The distance is in whole units, because an exact one reveals the length of the hidden ends. */
export function WalkPicture({
  ref,
  walk,
  title,
  polylines,
}: WalkPictureProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { distanceUnit } = usePreferences();

  return (
    <View style={styles.frame}>
      <View ref={ref} accessible collapsable={false} style={styles.picture}>
        {polylines?.length === 0 && <PictureLandscape />}
        <View>
          <PictureText variant="label" color="brandGold">
            {format(parseISO(walk.localDate), 'd MMMM yyyy')}
          </PictureText>
          <PictureText
            variant={
              title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'title'
            }
          >
            {title}
          </PictureText>
        </View>
        <View aria-hidden style={styles.drawing}>
          {polylines === null ? (
            <ActivityIndicator size="large" color={colors.brandGold} />
          ) : (
            polylines.length > 0 && <PictureRoute polylines={polylines} />
          )}
        </View>
        <View style={styles.footer}>
          {walk.distanceM >= METERS_PER_UNIT[distanceUnit] && (
            <PictureFigure
              value={formatDistance(walk.distanceM, distanceUnit, 0)}
              label={t('history.send.walked')}
            />
          )}
          <PictureFigure
            value={formatDuration(Math.max(60, walk.movingSeconds))}
            label={t('walk.stats.inPrayer')}
          />
          <View style={styles.brand}>
            <Logo size={34} />
            <PictureText variant="subheading">
              {t('common.appName')}
            </PictureText>
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 420,
      borderRadius: radii.card,
      overflow: 'hidden',
    },
    picture: {
      aspectRatio: 4 / 5,
      gap: spacing.sm,
      padding: spacing.lg + spacing.xs,
      backgroundColor: colors.brandSurface,
    },
    drawing: { flex: 1, justifyContent: 'center' },
    footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginLeft: 'auto',
    },
  }),
);
