import { normaliseSerial } from '../../../src/domain/trackers/serial';
import { IngestError, valueAt, type Format } from './format';

export const MAX_READINGS_PER_REQUEST = 2_000;

export const ownFormat: Format = {
  retriesRefusals: false,
  translate(body) {
    const readings = body.readings ?? [body];
    if (!Array.isArray(readings) || readings.length === 0)
      throw new IngestError(400, 'readings must be a list of at least one reading');
    if (readings.length > MAX_READINGS_PER_REQUEST)
      throw new IngestError(413, 'Send at most 2,000 readings in a request');

    // Storing another tracker's reading here would put a wrong figure in a report.
    const serials = [body, ...readings]
      .map((item) => valueAt(item, 'serial'))
      .filter((serial) => typeof serial === 'string' || typeof serial === 'number')
      .map((serial) => normaliseSerial(String(serial)));
    if (new Set(serials).size > 1) throw new IngestError(400, 'A request holds the readings of one tracker');
    return { serial: body.serial, readings: () => readings };
  },
};
