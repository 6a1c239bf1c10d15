import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback for the duration of the test `t`. */
export async function startSmtpServer(t) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        content: await readText(stream),
      });
      callback();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  t.after(() => smtpServer.close());

  const settings = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(socketServer.address().port),
    SMTP_FROM: 'Fyeka <shop@fyeka.test>',
  };
  return { settings, messages };
}
