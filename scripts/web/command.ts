import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';

import { version } from '../../package.json';
import { LOOPBACK, serve } from './server';

// Browsers keep storage by address, so a port that changed would look like a lost wardrobe.
const DEFAULT_PORT = 4680;

const USAGE = `Usage: wardrobe-inventory [--port N]

Serves Wardrobe Inventory to this computer only, on port ${DEFAULT_PORT} unless told otherwise.
The browser keeps a separate wardrobe for each port, so use the same one every time.`;

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new Error(`The port must be a whole number up to 65535, not "${text}".`);
}

function explain(error: NodeJS.ErrnoException & { port?: number }): string {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. If Wardrobe Inventory is already running, open it at http://${LOOPBACK}:${error.port}.
Otherwise stop the program that uses the port, or pass --port N. Each port has its own wardrobe.`;
  }
  if (error.code === 'EACCES') return `You may not use port ${error.port}. Pass --port N.`;
  return error.code?.startsWith('ERR_PARSE_ARGS') ? `${error.message}\n\n${USAGE}` : error.message;
}

/** The command line behind both `npm start` and `wardrobe-inventory`. */
export async function runCommand(getBuild: () => string | Promise<string>): Promise<void> {
  try {
    const { values } = parseArgs({
      options: {
        port: { type: 'string', default: process.env.WARDROBE_PORT ?? String(DEFAULT_PORT) },
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
      },
    });
    if (values.help) return console.log(USAGE);
    if (values.version) return console.log(version);
    const wanted = parsePort(values.port);
    const { port } = (await serve(await getBuild(), wanted)).address() as AddressInfo;
    console.log(`Wardrobe Inventory is running at http://${LOOPBACK}:${port}`);
  } catch (error) {
    console.error(explain(error as Error));
    process.exitCode = 1;
  }
}
