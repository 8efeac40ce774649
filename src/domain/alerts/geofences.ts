import { metresBetween, positionOf, type Place } from '../geography/position';
import { destinationOf, originOf } from '../shipments/shipment';
import type { Finding } from './alert';
import type { Evidence } from './breaches';

export function findDeparture(evidence: Evidence): Finding<'left_origin'> | null {
  return firstReadingAt('left_origin', originOf(evidence.plan), 'outside', evidence);
}

export function findArrival(evidence: Evidence): Finding<'arrived'> | null {
  const destination = destinationOf(evidence.plan);
  return destination && firstReadingAt('arrived', destination, 'inside', evidence);
}

function firstReadingAt<Type extends Finding['type']>(
  type: Type,
  place: Place,
  side: 'inside' | 'outside',
  { fresh, plan }: Evidence,
): Finding<Type> | null {
  const cause = fresh.find((reading) => {
    const position = positionOf(reading);
    if (!position) return false;
    return side === (metresBetween(place, position) <= plan.geofence_m ? 'inside' : 'outside');
  });
  return cause ? { type, value: place.label, raised_at: cause.recorded_at } : null;
}
