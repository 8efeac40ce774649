import type { IngestKey } from '../../../src/domain/rollout/ingestKey';
import { isRecord } from './parseReading';

/** A sender's message in our own terms. Its values are checked afterwards, the same way for every format. */
export interface Translation {
  serial: unknown;
  readings(key: Pick<IngestKey, 'temperature_field'>): unknown[];
}

export interface Format {
  /** Null for a message that is well formed but carries no reading. */
  translate(body: Record<string, unknown>): Translation | null;
  /** Whether the sender counts every answer but 2xx as a failure, even a refusal that no retry can change. */
  retriesRefusals: boolean;
}

export class IngestError extends Error {
  constructor(
    readonly status: 400 | 401 | 404 | 405 | 413,
    message: string,
  ) {
    super(message);
  }
}

/** Follows a path such as "a.b" through JSON of unknown shape. */
export function valueAt(json: unknown, path: string): unknown {
  return path
    .split('.')
    .reduce((value, key) => (isRecord(value) && Object.hasOwn(value, key) ? value[key] : undefined), json);
}
