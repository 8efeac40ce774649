import { loadOnce } from '../../src/data/map/loadOnce';
import { loadTowns } from '../../src/data/map/towns';
import type { PlaceSearch } from '../../src/domain/geography/placeSearch';
import { wordsOf } from '../../src/domain/text/search';

const MOST_RESULTS = 8;

const loadPlaces = loadOnce(async () =>
  (await loadTowns()).rows.map(([label, country, lat, lng]) => ({
    name: wordsOf(label).join(' '),
    place: { label, country, lat, lng },
  })),
);

/** Searches the map's own towns by the start of their name, largest first. */
export const bundledPlaceSearch: PlaceSearch = {
  async search(text) {
    const typed = wordsOf(text.split(',')[0] ?? '').join(' ');
    const found = (await loadPlaces()).filter(({ name }) => typed && name.startsWith(typed));
    return found.slice(0, MOST_RESULTS).map(({ place }) => place);
  },
};
