import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { AppRuntime } from '../createAppRuntime';
import type { LocationAccess } from '../services/permissions';
import { useStore } from '../hooks/useStore';
import { logError } from '../utils/logError';

export type PrimerStep =
  'intro' | 'background' | 'ready' | Exclude<LocationAccess, 'granted'>;

export interface LocationPrimer {
  /** Null until the first permission check resolves. */
  step: PrimerStep | null;
  requestLocation(): Promise<void>;
  requestBackgroundLocation(): Promise<void>;
  openSettings(): Promise<void>;
  /** Requests notification access, whose refusal blocks nothing, and starts the walk. */
  startWalk(): Promise<void>;
}

async function getStepAfterGrant({
  services,
  preferences,
}: AppRuntime): Promise<PrimerStep> {
  const shouldRequestBackground =
    services.platform === 'android' &&
    !preferences.getState().hasCompletedPrimer &&
    (await services.permissions.canRequestBackgroundLocation());
  return shouldRequestBackground ? 'background' : 'ready';
}

async function checkStep(runtime: AppRuntime): Promise<PrimerStep> {
  const access = await runtime.services.permissions.checkLocationAccess();
  if (access === 'granted') {
    return getStepAfterGrant(runtime);
  }
  return access === 'denied' ? 'intro' : access;
}

export function useLocationPrimer(
  focus: string | null,
  onStarted: () => void,
): LocationPrimer {
  const runtime = useRuntime();
  const { services, preferences, recorder } = runtime;
  const { permissions } = services;
  const isForeground = useStore(services.isForeground);
  const [step, setStep] = useState<PrimerStep | null>(null);

  // Runs on mount, and on the return from the system settings.
  useEffect(() => {
    if (isForeground) {
      void checkStep(runtime).then(checkedStep =>
        setStep(currentStep => {
          // Android's check does not distinguish a refusal from "never asked".
          const isRefused =
            currentStep === 'denied' || currentStep === 'blocked';
          return isRefused && checkedStep === 'intro'
            ? currentStep
            : checkedStep;
        }),
      );
    }
  }, [runtime, isForeground]);

  async function startWalk(): Promise<void> {
    if (!preferences.getState().hasCompletedPrimer) {
      await permissions.requestNotificationAccess('walk');
      // Full storage must not block the walk, and Active walk reports it.
      await preferences
        .updatePreferences({ hasCompletedPrimer: true })
        .catch(error => logError('Failed to store hasCompletedPrimer', error));
    }
    await recorder.startWalk(focus);
    services.playHaptic('start');
    onStarted();
  }

  return {
    step,
    startWalk,
    async requestLocation() {
      const access = await permissions.requestLocationAccess();
      const nextStep =
        access === 'granted' ? await getStepAfterGrant(runtime) : access;
      if (nextStep === 'ready') {
        await startWalk();
      } else {
        setStep(nextStep);
      }
    },
    async requestBackgroundLocation() {
      await permissions.requestBackgroundLocation();
      // Android asks on a settings page, where location can also be withdrawn.
      const access = await permissions.checkLocationAccess();
      if (access === 'granted') {
        await startWalk();
      } else {
        setStep(access);
      }
    },
    openSettings: () =>
      permissions.openSettings(step === 'servicesOff' ? 'location' : 'app'),
  };
}
