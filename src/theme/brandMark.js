import { ballColors, colors } from './tokens.js';

/**
 * Returns the mark as SVG: the baulk line and the D, with green, brown, yellow and the cue ball.
 * The logo and every icon are rendered from it. `color` makes it monochrome.
 */
export function createBrandMarkSvg(color) {
  const drawBall = (x, y, name) =>
    `<circle cx="${x}" cy="${y}" r="8" fill="${color ?? ballColors[name]}"/>` +
    `<circle cx="${x - 2.5}" cy="${y - 2.5}" r="2" fill="#FFFFFF" opacity="0.7"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 52">
    <path d="M3 10H117M24 10a36 36 0 0 0 72 0" fill="none" stroke="${color ?? colors.accent}"
      stroke-width="3" stroke-linecap="round"/>
    ${drawBall(24, 10, 'green')}${drawBall(60, 10, 'brown')}${drawBall(96, 10, 'yellow')}
    ${drawBall(72, 29, 'white')}
  </svg>`;
}
