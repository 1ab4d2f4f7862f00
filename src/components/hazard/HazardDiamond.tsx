import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts } from '@/theme';
import { LABEL_COLORS, LABEL_DESIGNS, type LabelDesign } from './label-designs';
import { SYMBOLS } from './symbols';

const DIAMOND_PATH = 'M50 2L98 50L50 98L2 50z';
const INNER_HALF_WIDTH = 42;
const INNER_LINE_PATH = 'M50 8L92 50L50 92L8 50z';
const STRIPE_WIDTH = (2 * INNER_HALF_WIDTH) / 13;

/** Returns the label's seven vertical stripes, cut to the inner line. */
function drawStripes(isUpperHalfOnly: boolean): string {
  const getHalfHeight = (x: number) => INNER_HALF_WIDTH - Math.abs(x - 50);
  return Array.from({ length: 7 }, (_, index) => {
    const left = 50 - INNER_HALF_WIDTH + 2 * index * STRIPE_WIDTH;
    const edges = [left, left + STRIPE_WIDTH / 2, left + STRIPE_WIDTH];
    const top = edges.map((x) => `${x} ${50 - getHalfHeight(x)}`);
    const bottom = edges.map((x) => `${x} ${isUpperHalfOnly ? 50 : 50 + getHalfHeight(x)}`);
    return `M${[...top, ...bottom.reverse()].join('L')}z`;
  }).join('');
}

const STRIPES = {
  red: { d: drawStripes(false), fill: LABEL_COLORS.red },
  upperBlack: { d: drawStripes(true), fill: LABEL_COLORS.black },
};

function LabelText(props: { y: number; fontSize: number; fill: string; children: string }) {
  return <Text x={50} textAnchor="middle" fontFamily={fonts.bold} {...props} />;
}

function LabelArtwork({ design }: { design: LabelDesign }) {
  const { fill, lowerFill, stripes, heading, number } = design;
  const ink = LABEL_COLORS[design.ink];
  const symbol = design.symbol && SYMBOLS[design.symbol];
  const hasLowerSymbol = design.symbol === 'batteries';
  return (
    <>
      <Path
        d={DIAMOND_PATH}
        fill={LABEL_COLORS[fill]}
        stroke={LABEL_COLORS[fill]}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {lowerFill && <Path d="M8 50H92L50 92z" fill={LABEL_COLORS[lowerFill]} />}
      {stripes && <Path {...STRIPES[stripes]} />}
      <Path d={INNER_LINE_PATH} fill="none" stroke={ink} strokeWidth={1.5} />
      {symbol?.solid ? <Path d={symbol.solid} fill={ink} fillRule="evenodd" /> : null}
      {symbol?.outline ? (
        <Path d={symbol.outline} fill="none" stroke={ink} strokeWidth={2.6} strokeLinecap="round" />
      ) : null}
      {heading ? (
        <LabelText y={48} fontSize={heading.length > 3 ? 13 : 25} fill={ink}>
          {heading}
        </LabelText>
      ) : null}
      <LabelText
        y={hasLowerSymbol ? 85 : 82 - 2 * number.length}
        fontSize={hasLowerSymbol ? 16 : 26 - 3 * number.length}
        fill={LABEL_COLORS[design.numberColor ?? design.ink]}
      >
        {number}
      </LabelText>
    </>
  );
}

/** The ADR label with the number `label`, such as `6.1`. An unknown number renders nothing. */
export function HazardDiamond({ label, size = 56 }: { label: string; size?: number }) {
  const { t } = useTranslation();
  const design = LABEL_DESIGNS[label];
  if (!design) return null;
  return (
    <View accessible role="img" aria-label={t('dangerousGoods.hazardLabel', { label })}>
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <LabelArtwork design={design} />
      </Svg>
    </View>
  );
}

/** The primary label, with any subsidiary labels smaller underneath. */
export function HazardDiamonds({ labels, size = 56 }: { labels: string[]; size?: number }) {
  const [primaryLabel, ...subsidiaryLabels] = labels;
  if (!primaryLabel) return null;
  return (
    <View style={{ width: size, alignItems: 'center' }}>
      <HazardDiamond label={primaryLabel} size={size} />
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }}>
        {subsidiaryLabels.map((label) => (
          <HazardDiamond
            key={label}
            label={label}
            size={subsidiaryLabels.length === 1 ? size * 0.7 : size / 2}
          />
        ))}
      </View>
    </View>
  );
}
