import round from 'lodash/round';
import { MAX_SIGNATURE_PATH_LENGTH } from '../limits';

export type Point = { x: number; y: number };
export type Stroke = readonly Point[];
export type Size = { width: number; height: number };

export const SIGNATURE_SIZE: Size = { width: 600, height: 200 };

/** Bounds the path's length, since thinning keeps both ends of every stroke. */
export const MAX_STROKE_COUNT = 400;

const MIN_INK_LENGTH = 40;
const MARGIN = 8;
const MAX_ENLARGEMENT = 2;

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function getStrokeLength(stroke: Stroke): number {
  return stroke.reduce(
    (sum, point, index) => sum + getDistance(stroke[index - 1] ?? point, point),
    0,
  );
}

/** Dots and slips of the finger alone are not a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  return strokes.reduce((sum, stroke) => sum + getStrokeLength(stroke), 0) >= MIN_INK_LENGTH;
}

function getExtent(values: number[]) {
  const min = values.reduce((first, second) => Math.min(first, second), Infinity);
  const max = values.reduce((first, second) => Math.max(first, second), -Infinity);
  return { centre: (min + max) / 2, length: max - min };
}

/** Centres the strokes in `size`, scaled equally on both axes by at most `maxScale`. */
export function fitStrokes(strokes: readonly Stroke[], size: Size, maxScale: number): Stroke[] {
  const points = strokes.flat();
  const horizontal = getExtent(points.map(({ x }) => x));
  const vertical = getExtent(points.map(({ y }) => y));
  const scale = Math.min(
    maxScale,
    (size.width - 2 * MARGIN) / horizontal.length,
    (size.height - 2 * MARGIN) / vertical.length,
  );
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: (x - horizontal.centre) * scale + size.width / 2,
      y: (y - vertical.centre) * scale + size.height / 2,
    })),
  );
}

function thinStroke(stroke: Stroke, minDistance: number): Stroke {
  const keptPoints: Point[] = [];
  stroke.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const isLast = index === stroke.length - 1;
    if (!previous || isLast || getDistance(previous, point) >= minDistance) keptPoints.push(point);
  });
  return keptPoints;
}

/** Returns path data that curves through the midpoints of the stroke's segments. */
export function toStrokePath(stroke: Stroke, decimalCount: number): string {
  const roundPoint = ({ x, y }: Point) => ({
    x: round(x, decimalCount),
    y: round(y, decimalCount),
  });
  const [start, ...controlPoints] = stroke.map(roundPoint);
  if (!start) return '';

  let position = start;
  const formatOffset = ({ x, y }: Point) =>
    `${round(x - position.x, decimalCount)} ${round(y - position.y, decimalCount)}`;
  const curves = controlPoints.map((control, index) => {
    const next = controlPoints[index + 1] ?? control;
    const end = roundPoint({ x: (control.x + next.x) / 2, y: (control.y + next.y) / 2 });
    const curve = `q${formatOffset(control)} ${formatOffset(end)}`;
    position = end;
    return curve;
  });
  // Some renderers skip a subpath of zero length, so a dot is a very short line.
  const isDot = controlPoints.every((point) => getDistance(start, point) === 0);
  return `M${start.x} ${start.y}${isDot ? 'l.1 0' : curves.join('').replaceAll(' -', '-')}`;
}

/** Returns the stored form of a signature: path data that fits SIGNATURE_SIZE. */
export function toSignaturePath(strokes: readonly Stroke[]): string {
  const fittedStrokes = fitStrokes(
    strokes.slice(0, MAX_STROKE_COUNT),
    SIGNATURE_SIZE,
    MAX_ENLARGEMENT,
  );
  for (let minDistance = 4; ; minDistance *= 2) {
    const path = fittedStrokes
      .map((stroke) => toStrokePath(thinStroke(stroke, minDistance), 0))
      .join('');
    if (path.length <= MAX_SIGNATURE_PATH_LENGTH) return path;
  }
}
