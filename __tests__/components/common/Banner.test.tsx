import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ContextType } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../../src/components/common/Banner';
import {
  advanceTimers,
  renderActiveWalk,
  replayFixes,
} from '../../support/walkScreens';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('announces that GPS was lost during a walk', async () => {
  const { services } = await renderActiveWalk();
  await replayFixes(services, { distanceM: 100 });
  jest.clearAllMocks();

  services.clock.advanceMinutes(1);
  await advanceTimers(10_000);

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([[expect.stringContaining('Weak GPS')]]);
});

test('announces nothing from a screen that is behind another', () => {
  const navigation = { isFocused: () => false } as ContextType<
    typeof NavigationContext
  >;

  render(
    <NavigationContext value={navigation}>
      <Banner icon="cloud-off-outline" message="You’re offline" />
    </NavigationContext>,
  );

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
