import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ToastContext } from '../../src/context/ToastContext';
import '../../src/locales/i18n';
import { WebPage } from '../../src/native/WebPage';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://example.org/news';

function renderPage(url = PAGE_URL) {
  const onError = jest.fn();
  const showToast = jest.fn();
  render(
    <ToastContext value={showToast}>
      <WebPage url={url} onLoad={jest.fn()} onError={onError} />
    </ToastContext>,
  );
  return { onError, showToast };
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
});

test.each([
  ['https://example.org/next', true],
  ['http://localhost:8080/privacy', true],
  ['about:blank', true],
  ['about:srcdoc', true],
  ['mailto:help@example.org', false],
  ['http://localhost:8080@example.org/', false],
  ['http://example.org/', false],
  ['file:///data/data/ie.turas.app/', false],
  ['intent://scan/#Intent;end', false],
])('navigation to %s is allowed: %s', (url, expectedIsAllowed) => {
  renderPage();

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(
    expectedIsAllowed,
  );
});

test('reports an HTTP page as an error without loading it', () => {
  const { onError } = renderPage('http://example.org/');

  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalled();
});

test.each([
  ['https://example.org/next', 'https://example.org/next'],
  ['http://example.org/next', PAGE_URL],
  ['about:blank', PAGE_URL],
])('a new window for %s shows %s', (targetUrl, expectedUrl) => {
  renderPage();

  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl } });

  expect(screen.root.props.source).toEqual({ uri: expectedUrl });
});

test.each([
  ['mailto:help@example.org?subject=Turas', 1],
  ['tel:+35315550100', 1],
  ['intent://scan/#Intent;end', 0],
])('passes %s to another app %d time(s)', (url, expectedCallCount) => {
  renderPage();

  screen.root.props.onShouldStartLoadWithRequest({ url });

  expect(Linking.openURL).toHaveBeenCalledTimes(expectedCallCount);
});

test('shows the address when the phone has no mail app', async () => {
  const { showToast } = renderPage();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no activity'));

  await act(async () => {
    screen.root.props.onShouldStartLoadWithRequest({
      url: 'mailto:help@example.org?subject=Turas',
    });
  });

  expect(showToast).toHaveBeenCalledWith(
    expect.stringContaining('help@example.org'),
  );
});
