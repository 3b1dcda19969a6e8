import type { AppRuntime } from '../../src/createAppRuntime';
import type { Phone } from './phone/createPhone';

declare global {
  interface Window {
    /** For the Playwright fixtures and the browser's console. */
    preview: { phone: Phone; runtime: AppRuntime };
  }
}
