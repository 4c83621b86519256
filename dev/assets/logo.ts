export interface LogoOptions {
  sizePx: number;
  /** The diameter of the logo's bounding circle as a fraction of `sizePx`. */
  scale: number;
  /** An SVG paint; "none" is transparent. */
  background: string;
  /** Adds the hour marks and the outer waves, which blur at status bar size. */
  isDetailed: boolean;
}

// Lengths are SVG user units, with the origin at the center of the clock face.
const FACE_RADIUS = 100;
const WAVE_WIDTH = 15;
const INNER_WAVE_RADIUS = 125;
const OUTER_WAVE_RADIUS = 156;
const WAVE_HALF_ANGLE_RAD = Math.PI / 6;

/** Draws one arc on each side of the clock face. */
function drawWavePair(radius: number): string {
  const x = radius * Math.cos(WAVE_HALF_ANGLE_RAD);
  const y = radius * Math.sin(WAVE_HALF_ANGLE_RAD);
  const rightArc = `M ${x} ${-y} A ${radius} ${radius} 0 0 1 ${x} ${y}`;
  const leftArc = `M ${-x} ${-y} A ${radius} ${radius} 0 0 0 ${-x} ${y}`;
  return `<path d="${rightArc} ${leftArc}" stroke="white" stroke-width="${WAVE_WIDTH}"/>`;
}

function drawHourMarks(): string {
  return Array.from({ length: 12 }, (_, hour) => {
    const innerRadius = hour % 3 === 0 ? 74 : 83;
    return `<path d="M 0 ${innerRadius} V 83" transform="rotate(${hour * 30})" stroke="black" stroke-width="7"/>`;
  }).join('');
}

/** Returns a square SVG of a white clock face between sound waves. The hands and marks are transparent. */
export function drawLogo({ sizePx, scale, background, isDetailed }: LogoOptions): string {
  const waveRadii = isDetailed ? [INNER_WAVE_RADIUS, OUTER_WAVE_RADIUS] : [INNER_WAVE_RADIUS];
  const size = (2 * Math.max(...waveRadii) + WAVE_WIDTH) / scale;
  const origin = -size / 2;
  const bounds = `x="${origin}" y="${origin}" width="${size}" height="${size}"`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
         viewBox="${origin} ${origin} ${size} ${size}">
      <mask id="logo" fill="none" stroke-linecap="round" stroke-linejoin="round">
        <circle r="${FACE_RADIUS}" fill="white"/>
        ${waveRadii.map(drawWavePair).join('')}
        ${isDetailed ? drawHourMarks() : ''}
        <path d="M 0 -54 V 0 L 35 21" transform="scale(${isDetailed ? 1 : 1.25})" stroke="black" stroke-width="15"/>
        <circle r="12" fill="black"/>
      </mask>
      <rect ${bounds} fill="${background}"/>
      <rect ${bounds} fill="white" mask="url(#logo)"/>
    </svg>`;
}
