/** `blocked` is a refusal after which the system shows no prompt. */
export type LocationChoice = 'precise' | 'approximate' | 'refused' | 'blocked';

/** The system settings, and the answers that the user gives to system prompts. */
export function createPhoneState(platform: 'android' | 'ios') {
  return {
    platform,
    appState: 'active' as 'active' | 'inactive' | 'background',
    isLocationEnabled: true,
    location: 'precise' as LocationChoice | null,
    locationAnswer: 'precise' as LocationChoice,
    backgroundLocation: 'denied' as 'granted' | 'denied' | 'unavailable',
    hasNotificationPermission: true as boolean | null,
    notificationAnswer: true,
    blockedChannelIds: [] as string[],
    canScheduleExactAlarms: false,
    /** Null without a speech engine. */
    voiceLanguages: ['fr-FR', 'en-US', 'en-GB'] as string[] | null,
    hasHeadphones: false,
    isInCall: false,
  };
}

export type PhoneState = ReturnType<typeof createPhoneState>;
