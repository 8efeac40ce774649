import { IngestError, valueAt, type Format } from './format';
import { isRecord } from './parseReading';

/** Traccar's position forwarding with `forward.type` set to `json`. */
export const traccarFormat: Format = {
  retriesRefusals: true,
  translate({ position, device }) {
    if (!isRecord(position)) throw new IngestError(400, 'Expected a Traccar position; set forward.type to json');
    // Without a fix Traccar repeats the last position and its fixTime, so the time is the device's own.
    const fixed = position.valid === true && position.outdated !== true;
    const reading = {
      recorded_at: position.deviceTime ?? position.serverTime,
      temp_c: valueAt(position, 'attributes.temp1') ?? valueAt(position, 'attributes.deviceTemp'),
      lat: fixed ? position.latitude : null,
      lng: fixed ? position.longitude : null,
      // `battery` is in volts.
      battery_pct: valueAt(position, 'attributes.batteryLevel'),
    };
    return { serial: valueAt(device, 'uniqueId'), readings: () => [reading] };
  },
};
