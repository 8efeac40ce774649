import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { portOf, type StackAddress, type USUAL_PORTS } from './addresses';

const PROGRAMS = {
  java: 'Java 17 or newer is missing. The Firestore emulator needs it.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
};

export function requirePrograms(): void {
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) throw new Error(advice);
  }
}

export function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const found = process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH to its program.');
  return found;
}

export async function requireFreePort(stack: StackAddress, service: keyof typeof USUAL_PORTS): Promise<void> {
  const port = portOf(stack, service);
  const probe = createServer().listen(port, stack.host);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} (${service}) is busy. Stop what uses it, or set COLDWAKE_PORT_OFFSET=1000.`);
  });
  await once(probe.close(), 'close');
}
