import { IngestError, valueAt, type Format } from './format';
import { isRecord } from './parseReading';

const USUAL_TEMPERATURE_FIELD = 'temperature';

/** The Things Stack's webhook in its JSON format. */
export const thingsStackFormat: Format = {
  retriesRefusals: true,
  translate({ end_device_ids: device, uplink_message: uplink, received_at }) {
    if (!isRecord(device)) throw new IngestError(400, 'Expected a Things Stack message with end_device_ids');
    if (!isRecord(uplink)) return null;
    const payload = isRecord(uplink.decoded_payload) ? uplink.decoded_payload : {};
    return {
      serial: device.dev_eui,
      readings: ({ temperature_field }) => [
        {
          recorded_at: uplink.received_at ?? received_at,
          temp_c: valueAt(payload, temperature_field ?? USUAL_TEMPERATURE_FIELD),
          // `locations` is what the registry last knew, not what this uplink measured.
          lat: payload.latitude ?? payload.lat,
          lng: payload.longitude ?? payload.lng ?? payload.lon,
          light_open: payload.light_open,
          battery_pct: payload.battery_pct ?? valueAt(uplink, 'last_battery_percentage.value'),
        },
      ],
    };
  },
};
