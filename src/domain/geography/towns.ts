import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { formatNumber } from '../units/numbers';
import { metresBetween, nearestCopy, wrapped, type Position } from './position';
import { centreOf, pixelIn, type Viewport } from './viewport';

export type TownRow = [name: string, country: string, lat: number, lng: number];

export interface Town extends Position {
  id: number;
  name: string;
  country: string;
}

const NEAR_KM = 15;
const LABEL = { most: 24, characterWidth: 6.5, gapAcross: 28, gapDown: 40, edge: 14 };

/** The bundled towns, largest first. */
export class Towns {
  private readonly index: KDBush;

  constructor(readonly rows: readonly TownRow[]) {
    this.index = new KDBush(rows.length);
    for (const [, , lat, lng] of rows) this.index.add(lng, lat);
    this.index.finish();
  }

  nearest(position: Position): Town {
    const { lat, lng } = wrapped(position);
    return this.town(around(this.index, lng, lat, 1)[0] ?? 0);
  }

  /** "Near Tours, FR", or at sea "1,240 km from Kodiak, US". */
  describe(position: Position): string {
    const town = this.nearest(position);
    const km = metresBetween(position, town) / 1_000;
    return `${km <= NEAR_KM ? 'Near' : `${formatNumber(km)} km from`} ${town.name}, ${town.country}`;
  }

  /** The largest towns in view whose labels neither crowd each other or the pins, nor run off the edge. */
  labelsIn(view: Viewport, pins: readonly Position[]): Town[] {
    const centre = centreOf(view);
    const turns = Math.round(centre.lng / 360);
    const shifts = [turns - 1, turns, turns + 1].map((turn) => turn * 360);
    const ids = shifts.flatMap((shift) =>
      this.index.range(view.west - shift, view.south, view.east - shift, view.north),
    );

    const labelled: Town[] = [];
    const placed = pins.map((pin) => ({ ...pixelIn(view, pin), reach: 0 }));
    for (const id of Uint32Array.from(ids).sort()) {
      const town = nearestCopy(this.town(id), centre);
      const { x, y } = pixelIn(view, town);
      const reach = (town.name.length * LABEL.characterWidth) / 2;
      const inside = x > reach && x < view.width - reach && y > LABEL.edge && y < view.height - 3 * LABEL.edge;
      const crowded = placed.some(
        (other) =>
          Math.abs(other.y - y) < LABEL.gapDown && Math.abs(other.x - x) < other.reach + reach + LABEL.gapAcross,
      );
      if (!inside || crowded) continue;
      placed.push({ x, y, reach });
      if (labelled.push(town) === LABEL.most) break;
    }
    return labelled;
  }

  private town(id: number): Town {
    const [name, country, lat, lng] = this.rows[id] as TownRow;
    return { id, name, country, lat, lng };
  }
}
