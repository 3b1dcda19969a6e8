import { createFakeServices } from '../../dev/standIns';
import type { WebPageProps } from '../../src/services/views';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/walkScreens';

jest.useFakeTimers();

test('opens the operator’s contact page', async () => {
  const WebPage = jest.fn((_props: WebPageProps) => null);
  await renderApp({
    services: createFakeServices({ apiBaseUrl: 'https://turas.test', WebPage }),
  });
  await pressControl('tab', 'Profile');
  await pressButton(/^About/);

  await pressButton('Contact');

  expect(WebPage.mock.lastCall![0].url).toBe('https://turas.test/contact');
});
