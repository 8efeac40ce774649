import sharp from 'sharp';
import { LOGO } from '../src/ui/theme/logo';
import { PALETTES } from '../src/ui/theme/palette';
import { runCommand } from './command';

const { accent, inset, onFill } = PALETTES.dark;

const ICONS = [
  { name: 'icon', pixels: 1024, margin: 12, ink: accent, ground: inset },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, margin: 34, ink: accent, ground: 'none' },
  { name: 'splash-icon', pixels: 512, margin: 0, ink: accent, ground: 'none' },
  { name: 'notification-icon', pixels: 96, margin: 0, ink: onFill, ground: 'none' },
  { name: 'favicon', pixels: 96, margin: 0, ink: accent, ground: inset },
];

runCommand(async () => {
  const flake = LOGO.flake.map(({ d, transform }) => `<path d="${d}" transform="${transform}"/>`).join('');
  const wake = LOGO.wake.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}"/>`).join('');
  for (const { name, pixels, margin, ink, ground } of ICONS) {
    const side = 100 + 2 * margin;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <rect width="100%" height="100%" fill="${ground}"/>
      <g transform="translate(${margin} ${margin})" fill="none" stroke="${ink}" stroke-width="${LOGO.strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round">${flake}${wake}</g>
    </svg>`;
    await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
  }
});
