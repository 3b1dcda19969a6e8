import type { ReactElement } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import type { Phone } from '../phone/createPhone';
import { SelectField } from './SelectField';

export function DeviceControls({ phone }: { phone: Phone }): ReactElement {
  const { updateState } = phone.settings;
  const settings = useStore(phone.settings);
  const isForeground = useStore(phone.isForeground);

  return (
    <>
      <h2>Phone</h2>
      <SelectField
        label="Network"
        value={settings.isOnline}
        options={[
          [true, 'Online'],
          [false, 'Airplane mode'],
        ]}
        onChange={isOnline => updateState({ isOnline })}
      />
      <SelectField
        label="App"
        value={isForeground}
        options={[
          [true, 'In the foreground'],
          [false, 'In the background'],
        ]}
        onChange={phone.isForeground.setState}
      />
      <SelectField
        label="Text size"
        value={settings.fontScale}
        options={[1, 1.5, 2].map(scale => [scale, `${scale * 100}%`])}
        onChange={fontScale => updateState({ fontScale })}
      />
      <div className="buttons">
        <button onClick={() => window.parent.location.reload()}>
          Restart app
        </button>
        <button onClick={phone.reinstallApp}>Reinstall app</button>
      </div>
    </>
  );
}
