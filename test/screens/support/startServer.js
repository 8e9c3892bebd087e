const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork('test/support/sampleServerProcess.ts', { execArgv: ['--import', 'tsx'] });
  const settings = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve).once('exit', () => reject(new Error('The sample server did not start')));
  });
  Object.assign(process.env, settings);
  globalThis.serverProcess = serverProcess;
};
