import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export async function forkServer() {
  const child = fork(path.join(__dirname, 'server-process.mts'), { execArgv: ['--import', 'tsx'] });
  const waiting = new Map();
  const replyTo = (id) => new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
  child.on('message', ({ id, result, error }) =>
    error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(result),
  );
  child.on('exit', (code) => waiting.forEach(({ reject }) => reject(new Error(`The server exited with ${code}.`))));

  function call(name, ...args) {
    const id = waiting.size;
    child.send({ id, name, args });
    return replyTo(id);
  }

  await replyTo('started');
  return {
    ...(await call('describe')),
    call,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
