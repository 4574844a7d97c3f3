import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const unquote = (quoted) =>
  decodeURIComponent(
    quoted
      .replace(/=\r\n/g, '')
      .replace(/%/g, '%25')
      .replace(/=([0-9A-F]{2})/g, '%$1'),
  );

/** A mail server on loopback that keeps what it is sent. */
export async function openMailbox() {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      const [, headers, body] = /^(.*?)\r\n\r\n(.*)$/s.exec(await text(stream));
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, headers, text: headers.includes('quoted-printable') ? unquote(body) : body });
      done();
    },
  });
  const listening = server.listen(0, '127.0.0.1');
  await once(listening, 'listening');
  return {
    url: `smtp://127.0.0.1:${listening.address().port}`,
    messagesTo: (address) => messages.filter(({ to }) => to.includes(address)),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
