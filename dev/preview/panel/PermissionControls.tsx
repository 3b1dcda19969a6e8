import type { ReactElement } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import type { Access } from '../../standIns';
import type { Phone } from '../phone/createPhone';
import { SelectField } from './SelectField';

const ACCESS_OPTIONS: [Access, string][] = [
  ['denied', 'Not asked yet'],
  ['granted', 'Allowed'],
  ['blocked', 'Blocked'],
];

export function PermissionControls({ phone }: { phone: Phone }): ReactElement {
  const { changePermissions } = phone;
  const state = useStore(phone.permissions);

  return (
    <>
      <h2>Permissions</h2>
      <SelectField
        label="When asked"
        value={state.notificationAnswer}
        options={[
          ['granted', 'Allow'],
          ['blocked', 'Refuse'],
        ]}
        onChange={answer =>
          changePermissions({
            locationAnswer: answer,
            backgroundAnswer: answer,
            notificationAnswer: answer,
          })
        }
      />
      <SelectField
        label="Location"
        value={state.locationAccess}
        options={[
          ...ACCESS_OPTIONS,
          ['approximate', 'Approximate only'],
          ['servicesOff', 'Switched off'],
        ]}
        onChange={locationAccess => changePermissions({ locationAccess })}
      />
      <SelectField
        label="Notifications"
        value={state.notificationAccess}
        options={ACCESS_OPTIONS}
        onChange={notificationAccess =>
          changePermissions({ notificationAccess })
        }
      />
      {state.openedSettings.length > 0 && (
        <p>The app last opened the {state.openedSettings.at(-1)} settings.</p>
      )}
    </>
  );
}
