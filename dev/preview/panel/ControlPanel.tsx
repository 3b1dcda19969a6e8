import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { Phone } from '../phone/createPhone';
import { DeviceControls } from './DeviceControls';
import { LinkControls } from './LinkControls';
import { LocationControls } from './LocationControls';
import { NotificationList } from './NotificationList';
import { PermissionControls } from './PermissionControls';
import { SpeechControls } from './SpeechControls';

/** Appears beside the phone's frame, or on request over a phone-sized window. */
export function ControlPanel({ phone }: { phone: Phone }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const desktopContainer =
    window.parent.document.getElementById('panel-container');
  const panel = (
    <aside
      className={desktopContainer ? 'panel' : 'panel overlay'}
      aria-label="Preview controls"
    >
      <LocationControls phone={phone} />
      <PermissionControls phone={phone} />
      <DeviceControls phone={phone} />
      <SpeechControls phone={phone} />
      <LinkControls phone={phone} />
      <NotificationList phone={phone} />
    </aside>
  );

  if (desktopContainer) {
    return createPortal(panel, desktopContainer);
  }
  return (
    <>
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Controls
      </button>
      {isOpen && panel}
    </>
  );
}
