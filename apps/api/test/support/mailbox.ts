import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const received: ReceivedMail[] = [];
  let down = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _, done) =>
      done(
        down ? Object.assign(new Error(`Try ${address} later`), { responseCode: 451 }) : undefined,
      ),
    async onData(stream, session, done) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      received.push({ to: session.envelope.rcptTo[0].address, subject, text, html: html || '' });
      done();
    },
  });
  // A server that a test kills drops its connection mid-letter.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    setDown: (isDown: boolean) => void (down = isDown),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
