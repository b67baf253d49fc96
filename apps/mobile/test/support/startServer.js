const { fork } = require('node:child_process');
const { join } = require('node:path');

/** The real server, with the demo's data. It cannot load inside Jest's imitation of a phone. */
module.exports = async () => {
  const server = fork(require.resolve('./serverProcess.mts'), {
    execArgv: ['--import', 'tsx'],
    cwd: join(__dirname, '../../../api'),
  });
  const { url, password } = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (code) => reject(new Error(`The server ended with code ${code}`)));
  });
  globalThis.serverProcess = server;
  process.env.EXPO_PUBLIC_API_URL = url;
  process.env.DEMO_PASSWORD = password;
};
