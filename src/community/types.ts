import type { Session } from '../account/types';

export type ReadableSession = Pick<
  Session,
  'getState' | 'subscribe' | 'getToken'
>;
