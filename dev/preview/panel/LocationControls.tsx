import { useState, type ReactElement } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import { parseTrackCsv } from '../../replay/parseTrackCsv';
import type { Phone } from '../phone/createPhone';
import {
  createSampleTrack,
  SAMPLE_TRACKS,
  type SampleTrackId,
} from '../phone/sampleTracks';
import { SelectField } from './SelectField';

const SAMPLE_TRACK_IDS = Object.keys(SAMPLE_TRACKS) as SampleTrackId[];
const REPLAY_SPEEDS = [1, 10, 30, 100];

export function LocationControls({ phone }: { phone: Phone }): ReactElement {
  const { settings, location } = phone;
  const { sampleTrackId, replaySpeed, gpsSignal, nextFixIndex } =
    useStore(settings);
  const { fileName, fixes } = useStore(location.track);
  const lagMinutes = Math.floor(useStore(phone.clock).lagMs / 60_000);
  const [fileError, setFileError] = useState<string | null>(null);

  const progressPercent = Math.floor(
    100 * Math.min(1, nextFixIndex / fixes.length),
  );
  const trackOptions = SAMPLE_TRACK_IDS.map<[SampleTrackId | null, string]>(
    id => [id, SAMPLE_TRACKS[id].label],
  );
  if (fileName) {
    trackOptions.push([null, fileName]);
  }

  function selectSampleTrack(id: SampleTrackId | null): void {
    if (id) {
      settings.updateState({ sampleTrackId: id });
      location.track.setState({ fileName: null, fixes: createSampleTrack(id) });
    }
  }

  async function loadTrackFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) {
      return;
    }
    try {
      const text = await file.text();
      location.track.setState({
        fileName: file.name,
        fixes: parseTrackCsv(text),
      });
      setFileError(null);
    } catch (error) {
      setFileError(`${file.name}: ${(error as Error).message}`);
    }
    // Choosing the same file again must fire another change event.
    input.value = '';
  }

  return (
    <>
      <h2>Location</h2>
      <SelectField
        label="Track"
        value={fileName ? null : sampleTrackId}
        options={trackOptions}
        onChange={selectSampleTrack}
      />
      <label>
        CSV file
        <input
          type="file"
          accept=".csv"
          onChange={event => loadTrackFile(event.target)}
        />
      </label>
      {fileError && <p role="alert">{fileError}</p>}
      <SelectField
        label="Speed"
        value={replaySpeed}
        options={REPLAY_SPEEDS.map(speed => [speed, `${speed}×`])}
        onChange={speed => settings.updateState({ replaySpeed: speed })}
      />
      <SelectField
        label="GPS signal"
        value={gpsSignal}
        options={[
          ['good', 'Good'],
          ['weak', 'Weak'],
          ['none', 'None'],
        ]}
        onChange={signal => settings.updateState({ gpsSignal: signal })}
      />
      <p>
        {progressPercent}% of the track replayed.
        {lagMinutes < 1 &&
          ' The clock has reached the present, so the speed is 1×.'}
      </p>
    </>
  );
}
