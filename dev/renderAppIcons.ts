import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { lightColors } from '../src/design/colors';

const LOGO_SIZE = 48;

const logo = readFileSync('assets/logo.svg', 'utf8').replace(/<\/?svg[^>]*>/g, '');
const pin = logo.replace(/<rect[^>]*>/, '');
const drawSquare = (color: string, attributes = '') =>
  `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="${color}" ${attributes}/>`;

/** Android tints themed and notification icons by their alpha channel, so the pin's circles are cut out. */
const pinSilhouette = `<mask id="pin">${pin.replaceAll(lightColors.brand, 'black')}</mask>${drawSquare('white', 'mask="url(#pin)"')}`;

/** `viewBoxSize` is the side of the centred square that is rendered, in the logo's units. */
const ICONS = [
  // iOS rounds the corners itself.
  { fileName: 'icon.png', content: drawSquare(lightColors.brand) + pin, viewBoxSize: LOGO_SIZE, pixelSize: 1024 },
  // A launcher shows the middle two thirds.
  { fileName: 'adaptive-icon.png', content: pinSilhouette, viewBoxSize: 78, pixelSize: 1024 },
  { fileName: 'notification-icon.png', content: pinSilhouette, viewBoxSize: 36, pixelSize: 96 },
  { fileName: 'splash-icon.png', content: logo, viewBoxSize: LOGO_SIZE, pixelSize: 512 },
];

for (const { fileName, content, viewBoxSize, pixelSize } of ICONS) {
  const origin = (LOGO_SIZE - viewBoxSize) / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render();
  writeFileSync(`assets/${fileName}`, image.asPng());
}
