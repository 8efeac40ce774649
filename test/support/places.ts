export const ROTTERDAM = { label: 'Rotterdam', lat: 51.92, lng: 4.48 };
export const BERLIN = { label: 'Berlin', lat: 52.52, lng: 13.4 };

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + (metres / 6_371_000) * (180 / Math.PI), lng });
