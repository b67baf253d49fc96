import { expect, it } from 'vitest';
import { readSettings, senderOf } from '../../src/settings';

it('names every missing and bad setting at once, without repeating a secret', () => {
  const read = () =>
    readSettings({ PORT: 'eighty', DATABASE_URL: 'mysql://root:hunter2@db', SMTP_URL: '' }, [
      'SMTP_URL',
    ]);
  expect(read).toThrow(
    /SMTP_URL is required\n.*PORT must be a whole number.*\n.*DATABASE_URL must be an address/,
  );
  expect(read).not.toThrow(/hunter2/);
});

it('listens on loopback by default, and sends mail from the public host', () => {
  const settings = readSettings({ PUBLIC_URL: 'https://shop.example/' });
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4400,
    PUBLIC_URL: 'https://shop.example',
  });
  expect(senderOf(settings)).toBe('contact@shop.example');
});

it('takes proxies by address, range or name, and refuses what would trust nobody or everybody', () => {
  const read = (TRUST_PROXY) => () => readSettings({ TRUST_PROXY });
  expect(read('loopback, 10.0.0.0/8,fd00::/8, 192.168.1.4/255.255.255.0, ::1')).not.toThrow();
  for (const typed of ['true', '1', 'nginx', '0.0.0.0/0', '10.0.0.0/33']) {
    expect(read(typed)).toThrow('TRUST_PROXY must be');
  }
});
