import { Linking } from 'react-native';
import { linkService } from '../../src/native/links';

test('delivers the link that opened the window, then later links', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('turas://join/FIRST');
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();

  linkService.subscribe(listener);
  await Promise.resolve();
  addEventListener.mock.calls[0][1]({ url: 'turas://join/SECOND' });

  expect(listener.mock.calls).toEqual([
    ['turas://join/FIRST'],
    ['turas://join/SECOND'],
  ]);
});
