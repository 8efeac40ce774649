export interface Route {
  from: string;
  to: string;
  countries: [origin: string, destination: string];
  /** Latitude and longitude in turn. Longitudes may run past 180°. */
  path: number[];
}

function route(from: string, to: string, countries: Route['countries'], path: number[]): Route {
  return { from, to, countries, path };
}

export const ROUTES = {
  rotterdamToBerlin: route(
    'Rotterdam',
    'Berlin',
    ['NL', 'DE'],
    [51.92, 4.48, 52.06, 5.07, 52.18, 5.97, 52.27, 8.0, 52.42, 9.72, 52.18, 11.6, 52.31, 12.9, 52.52, 13.4],
  ),
  puursToMadrid: route(
    'Puurs',
    'Madrid',
    ['BE', 'ES'],
    [
      51.07, 4.29, 50.6, 3.1, 48.86, 2.42, 47.9, 1.86, 47.38, 0.7, 46.58, 0.3, 44.84, -0.55, 43.48, -1.45, 42.85, -2.68,
      42.33, -3.69, 40.42, -3.7,
    ],
  ),
  yokohamaToSeattle: route(
    'Yokohama',
    'Seattle',
    ['JP', 'US'],
    [
      35.45, 139.66, 34.8, 140.0, 39.5, 147, 45.5, 160, 49.3, 175, 50.6, 190, 50.6, 205, 49.6, 222, 48.5, 235.2, 48.2,
      237.2, 47.6, 237.66,
    ],
  ),
  baselToVienna: route(
    'Basel',
    'Vienna',
    ['CH', 'AT'],
    [
      47.56, 7.59, 47.42, 8.52, 47.44, 9.4, 47.99, 10.16, 48.19, 11.6, 47.83, 13.03, 48.22, 14.3, 48.17, 15.62, 48.21,
      16.37,
    ],
  ),
  nairobiToKampala: route(
    'Nairobi',
    'Kampala',
    ['KE', 'UG'],
    [-1.29, 36.82, -0.72, 36.43, -0.29, 36.07, 0.52, 35.27, 0.63, 34.27, 0.44, 33.2, 0.32, 32.58],
  ),
  huelvaToLyon: route(
    'Huelva',
    'Lyon',
    ['ES', 'FR'],
    [
      37.26, -6.94, 37.4, -5.98, 37.87, -4.78, 38.99, -3.37, 39.48, -0.42, 41.14, 1.22, 41.5, 2.12, 42.69, 2.87, 43.59,
      3.87, 44.14, 4.8, 45.76, 4.84,
    ],
  ),
  bergenToHamburg: route(
    'Bergen',
    'Hamburg',
    ['NO', 'DE'],
    [
      60.39, 5.32, 60.53, 8.2, 59.91, 10.75, 57.71, 11.98, 55.6, 13.02, 55.62, 12.4, 55.37, 10.39, 55.5, 9.45, 53.55,
      9.99,
    ],
  ),
  memphisToChicago: route(
    'Memphis',
    'Chicago',
    ['US', 'US'],
    [35.15, -90.05, 36.88, -89.55, 38.31, -88.95, 40.12, -88.3, 41.12, -87.84, 41.88, -87.63],
  ),
  puneToHyderabad: route(
    'Pune',
    'Hyderabad',
    ['IN', 'IN'],
    [18.52, 73.86, 18.11, 75.02, 17.68, 75.92, 17.77, 77.13, 17.39, 78.49],
  ),
  sydneyToMelbourne: route(
    'Sydney',
    'Melbourne',
    ['AU', 'AU'],
    [-33.87, 151.21, -34.76, 149.72, -35.06, 148.1, -36.08, 146.92, -37.02, 145.14, -37.81, 144.96],
  ),
};
