import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { CapturedMail, RunningServer } from './types';

/** Accepts all mail on a free loopback port, and passes it to `onMail` instead of delivering it. */
export async function startSmtpStandIn(
  onMail: (mail: CapturedMail) => void,
): Promise<RunningServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(message => PostalMime.parse(message))
        .then(({ subject = '', text = '' }) => {
          onMail({ to: envelope.rcptTo[0].address, subject, text });
          callback();
        }, callback);
    },
  });
  smtpServer.on('error', error =>
    console.error(`SMTP stand-in: ${error.message}`),
  );
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
