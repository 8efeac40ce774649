import { cumsum, pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { chunk } from 'es-toolkit';
import { metresBetween, wrapped, type Position } from '../../src/domain/geography/position';
import type { Measurements } from '../../src/domain/readings/merge';
import { roundTo } from '../../src/domain/units/temperature';
import type { Load } from './loads';

export function positionAt({ route, departs, arrives }: Load, hour: number): Position {
  const points = chunk(route.path, 2).map(([lat = 0, lng = 0]) => ({ lat, lng }));
  const travelled = [0, ...cumsum(pairs(points, metresBetween))];
  const total = travelled.at(-1) ?? 1;
  const passedAt = travelled.map((metres) => departs + (metres / total) * (arrives - departs));
  const { lat, lng } = wrapped(scaleLinear(passedAt, points).clamp(true)(hour));
  return { lat: roundTo(lat, 5), lng: roundTo(lng, 5) };
}

/** A slow daily swing with a compressor's ripple on top, which stops while the cooling is disturbed. */
export function measurementsAt(load: Load, hour: number): Measurements {
  const drift = load.drift?.(hour) ?? 0;
  const ripple = 0.2 * Math.sin(hour * 2.3 + load.departs) + 0.1 * Math.sin(hour * 7.7);
  return {
    ...positionAt(load, hour),
    temp_c: roundTo(load.usual_c + drift + 0.45 * Math.sin(hour / 3.8) + ripple / (1 + 9 * drift ** 2), 2),
    light_open: hour >= (load.openedFrom ?? Infinity),
    battery_pct: Math.max(30, Math.round(98 - (hour - load.departs) / 4)),
  };
}
