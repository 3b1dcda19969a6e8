import type { Root } from 'react-dom/client';
import { App } from '../../src/App';
import { createAppRuntime } from '../../src/createAppRuntime';
import { ControlPanel } from './panel/ControlPanel';
import { createPhone } from './phone/createPhone';
import { emulateFontScale } from './phone/emulateFontScale';
import { SystemBars } from './phone/SystemBars';
import './phone/phone.css';

/** The preview's counterpart of index.js: it passes stand-ins to the app. */
export function renderPhone(root: Root): void {
  const phone = createPhone();
  const runtime = createAppRuntime(phone.services);
  window.preview = { phone, runtime };

  emulateFontScale(phone.settings);
  void runtime.startApp();
  root.render(
    <>
      <App runtime={runtime} />
      <SystemBars phone={phone} />
      <ControlPanel phone={phone} />
    </>,
  );
}
