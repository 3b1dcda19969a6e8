import type { ReactElement } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import type { Phone } from '../phone/createPhone';
import { SelectField } from './SelectField';

export function SpeechControls({ phone }: { phone: Phone }): ReactElement {
  const { updateState } = phone.speech;
  const state = useStore(phone.speech);
  const latestText = state.spokenTexts.at(-1);

  return (
    <>
      <h2>Spoken prayer</h2>
      <SelectField
        label="Voice"
        value={state.hasVoice}
        options={[
          [true, 'Installed'],
          [false, 'Missing'],
        ]}
        onChange={hasVoice => updateState({ hasVoice })}
      />
      <SelectField
        label="Sound output"
        value={state.hasHeadphones}
        options={[
          [false, 'Speaker'],
          [true, 'Headphones'],
        ]}
        onChange={hasHeadphones => updateState({ hasHeadphones })}
      />
      <SelectField
        label="Call"
        value={state.isInCall}
        options={[
          [false, 'None'],
          [true, 'In progress'],
        ]}
        onChange={isInCall => updateState({ isInCall })}
      />
      {latestText !== undefined && <p>Spoken: {latestText}</p>}
    </>
  );
}
