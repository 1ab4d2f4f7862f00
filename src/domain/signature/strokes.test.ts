import * as fc from 'fast-check';
import { fitStrokes, isSignature, toSignaturePath, type Stroke } from './strokes';

const toStroke = (...pairs: [number, number][]): Stroke => pairs.map(([x, y]) => ({ x, y }));
const dot = toStroke([300, 20]);
const zigzag = toStroke([100, 150], [200, 50], [300, 150], [700, 50]);

describe('signature strokes', () => {
  it('case 10: a dot alone is not a signature', () => {
    expect(isSignature([dot, toStroke([10, 10], [12, 11])])).toBe(false);
  });

  it('case 10: a signature keeps its dots', () => {
    expect(isSignature([zigzag, dot])).toBe(true);
    expect(toSignaturePath([zigzag, dot])).toMatch(/^M[^M]+M\d+ \d+l\.1 0$/);
  });

  it('case 10: two rotations leave the stored path as it was', () => {
    const portrait = fitStrokes([zigzag, dot], { width: 350, height: 600 }, 350 / 760);
    const landscape = fitStrokes(portrait, { width: 760, height: 220 }, 760 / 350);

    expect(toSignaturePath(landscape)).toBe(toSignaturePath([zigzag, dot]));
  });

  it('scales both axes equally and centres the result', () => {
    expect(toSignaturePath([toStroke([0, 0], [1000, 1000])])).toBe('M208 8q184 184 184 184');
  });

  it('thins a very long scribble to the stored limit', () => {
    const scribble = Array.from({ length: 50_000 }, (_, index) => ({
      x: 400 + 380 * Math.sin(index / 7),
      y: 120 + 100 * Math.cos(index / 11),
    }));

    expect(toSignaturePath([scribble]).length).toBeLessThanOrEqual(30_000);
  });

  it('writes only the characters that the schema accepts', () => {
    const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
    const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });

    fc.assert(
      fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
        expect(toSignaturePath(strokes)).toMatch(/^[MLQCmlqc0-9 .,-]+$/);
      }),
      { seed: 1 },
    );
  });
});
