import { ApiError } from '../../src/api/ApiError';
import { getErrorMessage } from '../../src/api/getErrorMessage';
import { StorageWriteError } from '../../src/services/storage';

const warn = jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => warn.mockClear());

test('advises freeing space after a failed storage write', () => {
  const error = new StorageWriteError(new Error('disk is full'));

  expect(getErrorMessage(error)).toContain('Free up some space');
});

test('names no cause for an error of an unknown class', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Please try again.',
  );
});

test('logs an unknown error by its class and stack, without its message', () => {
  getErrorMessage(new SyntaxError('cannot parse "For Máire at 53.27,-9.05"'));

  const [[loggedText]] = warn.mock.calls;
  expect(loggedText).toMatch(/SyntaxError\n.*getErrorMessage\.test/);
  expect(loggedText).not.toMatch(/Máire|53\.27/);
});

test('does not call the phone offline when only the server is down', () => {
  const error = new ApiError({ code: 'unreachable', message: 'timeout' });

  expect(getErrorMessage(error)).toContain('Turas isn’t answering');
});

test.each([
  [20, 'wait a minute'],
  [840, 'wait 14 minutes'],
  [3599, 'wait an hour'],
  [86_000, 'wait 24 hours'],
  [undefined, 'try again later'],
])(
  'a rate limit with Retry-After %s says "%s"',
  (retryAfterSeconds, expected) => {
    const error = new ApiError({
      code: 'rate_limited',
      message: '',
      retryAfterSeconds,
    });

    expect(getErrorMessage(error)).toContain(expected);
  },
);

test.each([
  ['length', 'too short'],
  ['no_letters', 'one letter'],
  ['unsupported_characters', 'hidden or unusual character'],
  ['reserved', 'Anonymous walker'],
  ['offensive', 'could offend'],
  ['reason_of_a_newer_server', 'can’t be used'],
])('a name refused with reason %s says "%s"', (reason, expected) => {
  const error = new ApiError({
    code: 'invalid_value',
    message: '',
    field: 'display_name',
    reason,
  });

  expect(getErrorMessage(error)).toContain(expected);
});
