import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Town } from '../../api/generated';
import { getTownCenter } from '../../community/townProgress';
import { createStylesHook } from '../../context/ThemeContext';
import {
  addPoint,
  MIN_CORNER_COUNT,
  stepRadiusM,
  type Area,
} from '../../groups/area';
import { useAreaPreview } from '../../groups/useAreaPreview';
import { useAreaShapes } from '../../groups/useAreaShapes';
import { useAction } from '../../hooks/useAction';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { floatingShadow, radii, sizes, spacing } from '../../styles/theme';
import type { Coordinate } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';
import { TownSearch } from '../community/TownSearch';
import { AreaControls } from './AreaControls';
import { AreaStatus } from './AreaStatus';
import { StreetMapLayout } from './StreetMapLayout';

const SHAPES = ['circle', 'polygon'] as const;

interface AreaEditorProps {
  overline: string;
  area: Area;
  submitLabel: string;
  onChange(area: Area): void;
  /** Called only for an area that the server accepts. A rejection is shown. */
  onSubmit(): Promise<void> | void;
}

/** Fills the screen. */
export function AreaEditor({
  overline,
  area,
  submitLabel,
  onChange,
  onSubmit,
}: AreaEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const [isSearching, setIsSearching] = useState(false);
  const { boundary, frameArea, ...mapShapes } = useAreaShapes(area);
  const { preview, failure, streetList } = useAreaPreview(boundary);
  const submitAction = useAction(onSubmit);
  const isCircle = area.shape === 'circle';
  const retryRequest = preview ? undefined : failure?.retryRequest;

  function changeRadius(direction: 1 | -1): void {
    const nextArea = { ...area, radiusM: stepRadiusM(area.radiusM, direction) };
    onChange(nextArea);
    frameArea(nextArea);
  }

  function pressPoint(point: Coordinate): void {
    const nextArea = addPoint(area, point);
    onChange(nextArea);
    if (isCircle) {
      frameArea(nextArea);
    }
  }

  function selectTown(town: Town): void {
    const nextArea = { ...area, center: getTownCenter(town) };
    onChange(nextArea);
    frameArea({ ...nextArea, shape: 'circle' });
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <TownSearch
        onTownPress={selectTown}
        onClose={() => setIsSearching(false)}
      />
    );
  }
  return (
    <StreetMapLayout
      panel="sheet"
      map={{
        ...mapShapes,
        accessibilityLabel: t('groups.area.mapLabel'),
        area: boundary,
        streetList,
        onPointPress: pressPoint,
      }}
      onBack={navigation.goBack}
      controls={
        <>
          <SegmentedControl
            options={SHAPES.map(value => ({
              value,
              label: t(`groups.area.shapes.${value}`),
            }))}
            value={area.shape}
            onChange={shape => onChange({ ...area, shape })}
            style={styles.shapes}
          />
          {isShortScreen && (
            <IconButton
              isFloating
              icon="magnify"
              accessibilityLabel={t('community.search.label')}
              onPress={() => setIsSearching(true)}
            />
          )}
        </>
      }
      footer={
        retryRequest ? (
          <Button label={t('common.retry')} onPress={retryRequest} />
        ) : (
          <Button
            label={submitLabel}
            isDisabled={preview?.status !== 'valid'}
            isLoading={submitAction.isPending}
            onPress={submitAction.runAction}
          />
        )
      }
    >
      <View>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {overline}
        </AppText>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.2}>
          {t('groups.area.title')}
        </AppText>
      </View>
      {!isShortScreen && (
        <Touchable
          accessibilityLabel={t('community.search.label')}
          onPress={() => setIsSearching(true)}
          style={styles.search}
        >
          <Icon name="magnify" color="textMuted" />
          <AppText color="textMuted">{t('community.search.label')}</AppText>
        </Touchable>
      )}
      <AreaControls
        shape={area.shape}
        onResize={changeRadius}
        onUndo={() => onChange({ ...area, corners: area.corners.slice(0, -1) })}
      >
        <AreaStatus
          area={area}
          isComplete={boundary.length >= MIN_CORNER_COUNT}
          preview={preview}
          failure={failure}
        />
      </AreaControls>
    </StreetMapLayout>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    shapes: { ...floatingShadow, flex: 1 },
    search: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.input,
    },
  }),
);
