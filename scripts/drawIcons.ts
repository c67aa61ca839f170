/** Renders the app icon, the adaptive icon and the splash image into assets/. */
import path from 'node:path';
import sharp from 'sharp';

import { drawLogo, COLOUR_FILLS, LOGO_RADIUS, MASK_FILLS } from './icons/logo';
import { runMain } from './lib/commandLine';
import { PROJECT_DIRECTORY } from './lib/paths';
import { colours } from '../src/theme';

const IMAGE_WIDTH = 1024;

/** Android may crop an adaptive icon to a circle of 0.61 of its width. */
const ADAPTIVE_SAFE_FRACTION = 0.56;

const CANVAS = 'x="-1" y="-1" width="2" height="2"';

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop offset="0" stop-color="${colours.fillStrong}"/>
    <stop offset="1" stop-color="${colours.card}"/>
  </linearGradient>
  <rect ${CANVAS} fill="url(#background)"/>`;

/** `fraction` is the logo's diameter over the image's width. */
function drawScaledLogo(fraction: number, fills = COLOUR_FILLS): string {
  return `<g transform="scale(${fraction / LOGO_RADIUS})">${drawLogo(fills)}</g>`;
}

function renderSvg(content: string): sharp.Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_WIDTH}" viewBox="-1 -1 2 2">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

const IMAGES = {
  // The App Store rejects an icon with an alpha channel.
  icon: renderSvg(BACKGROUND + drawScaledLogo(0.88)).removeAlpha(),
  'adaptive-icon-background': renderSvg(BACKGROUND),
  'adaptive-icon-foreground': renderSvg(drawScaledLogo(ADAPTIVE_SAFE_FRACTION)),
  'adaptive-icon-monochrome': renderSvg(`
    <mask id="logo">${drawScaledLogo(ADAPTIVE_SAFE_FRACTION, MASK_FILLS)}</mask>
    <rect ${CANVAS} fill="white" mask="url(#logo)"/>`),
  'splash-icon': renderSvg(drawScaledLogo(0.85)),
};

runMain(async () => {
  for (const [name, image] of Object.entries(IMAGES)) {
    await image.toFile(path.join(PROJECT_DIRECTORY, 'assets', `${name}.png`));
  }
});
