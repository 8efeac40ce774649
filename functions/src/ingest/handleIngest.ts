import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { SERIAL_RULE, serialSchema } from '../../../src/domain/trackers/serial';
import type { Services } from '../services';
import { IngestError, type Format } from './format';
import { checkedKey, keyRefOf } from './keys';
import { ownFormat } from './ownFormat';
import { isRecord } from './parseReading';
import { storeReadings, UnknownTracker, type Receipt } from './storeReadings';
import { thingsStackFormat } from './thingsStackFormat';
import { traccarFormat } from './traccarFormat';

const MAX_BODY_BYTES = 1_000_000;
const NOTHING_STORED: Receipt = { stored: 0, duplicates: 0, refused: [], alerts: [] };

const FORMATS = new Map<string, Format>([
  ['', ownFormat],
  ['traccar', traccarFormat],
  ['things-stack', thingsStackFormat],
]);

export async function handleIngest(
  services: Services,
  request: Request,
  response: Parameters<HttpsFunction>[1],
): Promise<void> {
  try {
    response.json(await ingest(services, request));
  } catch (error) {
    if (error instanceof IngestError) {
      response.status(error.status).set('Allow', 'POST').json({ error: error.message });
    } else {
      logger.error('Readings were not stored', error);
      response.status(503).set('Retry-After', '5').json({ error: 'The readings were not stored. Try again' });
    }
  }
}

async function ingest(services: Services, request: Request): Promise<Receipt> {
  if (request.method !== 'POST') throw new IngestError(405, 'Send readings with POST');
  const keyRef = keyRefOf(services.db, request.get('Authorization'));
  const format = FORMATS.get(request.path.replaceAll('/', ''));
  if (!format) throw new IngestError(404, 'Post to ingestReading, ingestReading/traccar or ingestReading/things-stack');

  const translation = format.translate(parseBody(request.rawBody));
  if (!translation) {
    checkedKey(await keyRef.get());
    return NOTHING_STORED;
  }
  // An IMEI often comes as a JSON number.
  const serial = serialSchema.safeParse(
    Number.isSafeInteger(translation.serial) ? String(translation.serial) : translation.serial,
  ).data;

  try {
    if (!serial && !format.retriesRefusals) throw new IngestError(400, `serial is missing or wrong. ${SERIAL_RULE}`);
    const receipt = await storeReadings(services, keyRef, serial, translation);
    const nothingTaken = receipt.stored + receipt.duplicates === 0;
    if (nothingTaken && !format.retriesRefusals)
      throw new IngestError(400, [...new Set(receipt.refused.map(({ reason }) => reason))].join('. '));
    return receipt;
  } catch (error) {
    if (!(error instanceof UnknownTracker && format.retriesRefusals)) throw error;
    // A forwarder sends every device that it knows. Failing these would fill its retry queue and crowd out ours.
    logger.warn('A forwarded reading names an unknown tracker', { serial });
    return { ...NOTHING_STORED, refused: [{ index: 0, reason: error.message }] };
  }
}

function parseBody(bytes: Buffer | undefined): Record<string, unknown> {
  if (bytes && bytes.length > MAX_BODY_BYTES) throw new IngestError(413, 'Send at most 1 MB in a request');
  let body: unknown;
  try {
    body = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new IngestError(400, 'The body is not JSON');
  }
  if (!isRecord(body)) throw new IngestError(400, 'The body must be a JSON object');
  return body;
}
