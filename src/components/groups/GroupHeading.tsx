import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

/** A longer title would fill the screen in the largest size. */
const MAX_LARGE_TITLE_LENGTH = 30;

export interface GroupHeadingProps {
  overline: string;
  title: string;
  isLarge?: boolean;
}

/** For the brand surface. */
export function GroupHeading({
  overline,
  title,
  isLarge = false,
}: GroupHeadingProps): ReactElement {
  return (
    <View>
      <AppText variant="label" color="brandGold">
        {overline}
      </AppText>
      <AppText
        role="heading"
        variant={
          isLarge && title.length <= MAX_LARGE_TITLE_LENGTH
            ? 'title'
            : 'heading'
        }
        color="onBrandSurface"
      >
        {title}
      </AppText>
    </View>
  );
}
