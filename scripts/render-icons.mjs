// Renders the app icons and the splash image in assets/ from assets/mascot.svg.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PROJECT_DIRECTORY } from './lib/environment.mjs';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const IMAGE_SIZE_PX = 1024;
/** Keeps the artwork inside the safe zone of an adaptive icon: a 66 dp circle in a 108 dp layer. */
const ADAPTIVE_LAYER_SCALE = 0.55;

/** The mascot is 200 × 200 units, as is every image here. */
const mascot = await readFile(path.join(ASSET_DIRECTORY, 'mascot.svg'), 'utf8');

/**
 * @param {number} scale
 * @param {string} markup
 * @returns {string}
 */
function scaleAroundCenter(scale, markup) {
  return `<g transform="translate(100 100) scale(${scale}) translate(-100 -100)">${markup}</g>`;
}

/**
 * @param {string} markup
 * @returns {import('sharp').Sharp}
 */
function renderMarkup(markup) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200"
    width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">${markup}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const speechBubblePath =
  'M100 20a80 80 0 1 0 51.4 141.3L175 166q8 1 6-7l-7.9-26.5A80 80 0 0 0 100 20z';

const mascotInSpeechBubble = `
  <style>#background, #wing, #tail, #perch, #feet { display: none }</style>
  <clipPath id="bubble"><path d="${speechBubblePath}"/></clipPath>
  <g clip-path="url(#bubble)">
    <rect width="200" height="200" fill="#FFF3E6"/>
    <g transform="translate(-40 20) scale(1.22)">${mascot}</g>
  </g>`;

const gradientBackground = `
  <linearGradient id="gradient" x2="0" y2="1">
    <stop stop-color="#FF8534"/><stop offset="1" stop-color="#F26100"/>
  </linearGradient>
  <rect width="200" height="200" fill="url(#gradient)"/>`;

// A themed icon uses only the alpha channel, so black areas of the mask become the details.
const mascotSilhouette = `
  <style>
    #background, #belly, #cheek { display: none }
    #body, #crest, #wing, #tail path, #beak path { fill: white }
    #eye circle:nth-child(2) { fill: black }
    #perch, #feet { stroke: white }
    #collar { stroke: black; stroke-linecap: square }
    #wing, #tail path, #beak path { stroke: black; stroke-width: 4; stroke-linejoin: round }
  </style>
  <mask id="silhouette">${mascot}</mask>
  <rect width="200" height="200" fill="white" mask="url(#silhouette)"/>`;

const images = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': renderMarkup(gradientBackground + mascotInSpeechBubble).removeAlpha(),
  'adaptive-icon.png': renderMarkup(scaleAroundCenter(ADAPTIVE_LAYER_SCALE, mascotInSpeechBubble)),
  'monochrome-icon.png': renderMarkup(scaleAroundCenter(ADAPTIVE_LAYER_SCALE, mascotSilhouette)),
  // The circle is translucent, so one image suits the light and the dark background.
  'splash-icon.png': renderMarkup(mascot),
};

for (const [fileName, image] of Object.entries(images)) {
  await image.toFile(path.join(ASSET_DIRECTORY, fileName));
}
