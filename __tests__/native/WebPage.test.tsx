import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebPage } from '../../src/native/WebPage';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://example.org/news';

function renderPage(url = PAGE_URL) {
  const onError = jest.fn();
  render(<WebPage url={url} onLoad={jest.fn()} onError={onError} />);
  return { onError };
}

test.each([
  ['https://example.org/next', true],
  ['http://localhost:8080/privacy', true],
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
])('a new window for %s shows %s', (targetUrl, expectedUrl) => {
  renderPage();

  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl } });

  expect(screen.root.props.source).toEqual({ uri: expectedUrl });
});
