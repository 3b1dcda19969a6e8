import type { SampleTrackId } from './sampleTracks';

type GpsSignal = 'good' | 'weak' | 'none';

export interface PhoneSettings {
  isOnline: boolean;
  fontScale: number;
  gpsSignal: GpsSignal;
  sampleTrackId: SampleTrackId;
  /** A multiple of real time. In `manual` mode, only a test moves the walker and the clock. */
  replaySpeed: number | 'manual';
  nextFixIndex: number;
}

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  isOnline: true,
  fontScale: 1,
  gpsSignal: 'good',
  sampleTrackId: 'belfast',
  replaySpeed: 30,
  nextFixIndex: 0,
};
