import type { ReactElement } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { RootScreenProps } from '../navigation/types';
import { useCurrentWalk } from '../recording/useCurrentWalk';
import { ActiveWalkScreen } from './ActiveWalkScreen';
import { SummaryScreen } from './SummaryScreen';

export function CurrentWalkScreen({
  navigation,
  route,
}: RootScreenProps<'CurrentWalk'>): ReactElement | null {
  const { recorder } = useRuntime();
  const state = useCurrentWalk();

  switch (state.status) {
    case 'idle':
      return null;
    case 'finished':
      return (
        <SummaryScreen
          state={state}
          onContinue={() => {
            navigation.setParams({ isFinishRequested: false });
            void recorder.continueWalk();
          }}
          onSaved={({ groupIds = [] }) => {
            navigation.popTo('Tabs', {
              screen: 'HistoryTab',
              params: { screen: 'History', pop: true },
            });
            if (groupIds.length > 0) {
              navigation.navigate('WalkContribution', {
                localId: state.walk.localId,
              });
            }
          }}
          onDiscarded={() => navigation.popTo('Tabs', { screen: 'WalkTab' })}
        />
      );
    default:
      return (
        <ActiveWalkScreen
          state={state}
          isFinishRequested={route.params?.isFinishRequested ?? false}
          onFinishRequestChange={isFinishRequested =>
            navigation.setParams({ isFinishRequested })
          }
          onMinimize={navigation.goBack}
        />
      );
  }
}
