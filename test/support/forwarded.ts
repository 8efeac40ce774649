const withOffset = (time) => new Date(time).toISOString().replace('Z', '+00:00');

/** In the shape of Traccar's `PositionData`. */
export function traccarPosition(uniqueId, time, attributes, position = {}) {
  return {
    position: {
      id: 0,
      deviceId: 7,
      protocol: 'teltonika',
      serverTime: withOffset(time + 2_000),
      deviceTime: withOffset(time),
      fixTime: withOffset(time - 3_600_000),
      valid: true,
      latitude: 51.92,
      longitude: 4.48,
      attributes: { battery: 3.9, batteryLevel: 87, ...attributes },
      ...position,
    },
    device: { id: 7, name: 'Reefer 7', uniqueId, status: 'online' },
  };
}

/** In the shape of The Things Stack's `ApplicationUp`. */
export function thingsStackUplink(dev_eui, time, decoded_payload) {
  const inNanoseconds = (at) => new Date(at).toISOString().replace('Z', '654321Z');
  return {
    end_device_ids: { device_id: 'box-1', application_ids: { application_id: 'cold' }, dev_eui },
    received_at: inNanoseconds(time + 200),
    uplink_message: {
      f_port: 2,
      decoded_payload,
      received_at: inNanoseconds(time),
      locations: { user: { latitude: 37.97, longitude: 23.72, source: 'SOURCE_REGISTRY' } },
      last_battery_percentage: { f_cnt: 9, value: 41.9 },
    },
  };
}
