import { parseArgs } from 'node:util';
import { isPortFree } from './servers/support/ports';

const DEFAULT_PORT = 5173;

async function findFirstFreePort(port: number): Promise<number> {
  return (await isPortFree(port)) ? port : findFirstFreePort(port + 1);
}

async function requireFreePort(text: string): Promise<number> {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`PORT is "${text}", expected a number from 1 to 65535`);
  }
  if (!(await isPortFree(port))) {
    throw new Error(`PORT ${port} is in use`);
  }
  return port;
}

export async function readStartOptions() {
  const { values } = parseArgs({
    options: { empty: { type: 'boolean', default: false } },
  });
  const { PORT } = process.env;
  return {
    isEmpty: values.empty,
    port: await (PORT
      ? requireFreePort(PORT)
      : findFirstFreePort(DEFAULT_PORT)),
  };
}
