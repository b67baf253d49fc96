import { DEMO_PASSWORD, startTestServer } from '@tajhiz/api/testing';

const server = await startTestServer('demo');
process.once('disconnect', () => void server.stop().finally(() => process.exit()));
process.send({ url: server.url, password: DEMO_PASSWORD });
