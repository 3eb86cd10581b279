import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { DARK_COLORS, LIGHT_COLORS } from '../../mobile-app/src/theme/palettes';

const WHITE = LIGHT_COLORS.onSolid;
const LIGHT_BLUE = DARK_COLORS.primary;
const [GRADIENT_START, , GRADIENT_END] = LIGHT_COLORS.headerGradient;

// All shapes use a canvas of 100 by 100 units.
const BACKGROUND = `
  <linearGradient id="background" x2="0.6" y2="1">
    <stop stop-color="${GRADIENT_START}" />
    <stop offset="1" stop-color="${GRADIENT_END}" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)" />
  <circle cx="88" cy="8" r="46" fill="${LIGHT_COLORS.headerCircle}" />`;

const FUSELAGE_PATH = `
  M 9.5 31 H 12 Q 13.6 31 14.5 32.4 L 19 39.5 H 40 C 44 35 49 33 56 33 H 60
  C 75 33 87 43 87 54 C 87 61 82 64 75 64 H 57 C 50 64 46 60.5 43 56
  C 40.5 52.3 38 50.5 33 49.6 L 14 46 Q 11.4 45.5 10.7 43 L 7.9 33.2 Q 7.3 31 9.5 31 Z`;
const WINDOW_PATH = `
  M 65 38.5 C 72 39.5 78.5 44 80.8 49.6 Q 81.6 52 79 52 H 68 Q 63 52 63 47 V 40.3 Q 63 38.2 65 38.5 Z`;
const ROTOR_PATH = 'M 27 23 H 85 M 56 23 V 34';
const PULSE_PATH = 'M 17 75 H 30 L 35 65 L 43 85 L 48 75 H 76 Q 84 75 88 68';

/** Draws a climbing helicopter whose skid is a pulse line. At `scale` 1 it fits the canvas's incircle. */
function drawMark(scale: number, pulseColor: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-48.5 -52)"
       stroke-width="4.6" stroke-linecap="round" stroke-linejoin="round">
      <g transform="rotate(-8 56 48)">
        <path d="${FUSELAGE_PATH} ${WINDOW_PATH}" fill="${WHITE}" fill-rule="evenodd" />
        <path d="${ROTOR_PATH}" stroke="${WHITE}" />
      </g>
      <path d="${PULSE_PATH}" fill="none" stroke="${pulseColor}" />
    </g>`;
}

function writeImage(fileName: string, sizePixels: number, shapes: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render();
  writeFileSync(
    new URL(`../../mobile-app/assets/images/${fileName}`, import.meta.url),
    image.asPng(),
  );
}

// A launcher may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.56;

writeImage('icon.png', 1024, BACKGROUND + drawMark(0.86, LIGHT_BLUE));
writeImage('adaptive_background.png', 1024, BACKGROUND);
writeImage('adaptive_foreground.png', 1024, drawMark(ADAPTIVE_SCALE, LIGHT_BLUE));
writeImage('adaptive_monochrome.png', 1024, drawMark(ADAPTIVE_SCALE, WHITE));
writeImage('notification.png', 96, drawMark(1.12, WHITE));
writeImage('splash.png', 1024, drawMark(1, LIGHT_BLUE));
