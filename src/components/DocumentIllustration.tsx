import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/contexts/settings';

const FINDER_POSITIONS = [
  [88, 30],
  [107, 30],
  [88, 49],
] as const;
const MODULE_POSITIONS = [
  [106, 48],
  [116, 48],
  [111, 53],
  [106, 58],
  [116, 58],
] as const;

/** A signed document with its QR code. */
export function DocumentIllustration({ height = 180 }: { height?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={(height * 160) / 180} height={height} viewBox="0 0 160 180">
      <G transform="rotate(-5 80 90)">
        <Rect x={19} y={12} width={122} height={156} rx={16} fill={colors.surface} />
        <Rect x={34} y={30} width={40} height={8} rx={4} fill={colors.text} />
        <Rect x={34} y={45} width={27} height={7} rx={3.5} fill={colors.border} />
        {FINDER_POSITIONS.map(([x, y]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={12}
            height={12}
            rx={1.5}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
          />
        ))}
        {MODULE_POSITIONS.map(([x, y]) => (
          <Rect key={`${x},${y}`} x={x} y={y} width={5} height={5} rx={1} fill={colors.text} />
        ))}
        <Path
          d="M38 85h82M38 100h68M38 115h76"
          stroke={colors.border}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path
          d="M38 148c6-20 14-22 12-2 6-10 9-10 12-2 5-7 8-7 12-1 6-6 9-6 13-1 10-3 20-5 33-5"
          fill="none"
          stroke={colors.info}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
