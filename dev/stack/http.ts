import type { Receipt } from '../../functions/src/ingest/storeReadings';
import { functionUrl, type StackAddress } from './addresses';

/** Posts to the real endpoint, as a tracker does. */
export function postToIngest(
  stack: StackAddress,
  key: string,
  body: unknown,
  path = 'ingestReading',
): Promise<Response> {
  const headers = { authorization: `Bearer ${key}`, 'content-type': 'application/json' };
  return fetch(functionUrl(stack, path), { method: 'POST', headers, body: JSON.stringify(body) });
}

export async function sendReadings(
  stack: StackAddress,
  key: string,
  serial: string,
  readings: readonly object[],
): Promise<Receipt> {
  const response = await postToIngest(stack, key, { serial, readings });
  if (!response.ok) throw new Error(`ingestReading answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Receipt;
}

/** The emulator never fires a schedule by itself. */
export async function runSweep(stack: StackAddress): Promise<void> {
  const response = await fetch(functionUrl(stack, 'offlineSweep-0'), { method: 'POST' });
  if (!response.ok) throw new Error(`offlineSweep answered ${response.status}: ${await response.text()}`);
}
