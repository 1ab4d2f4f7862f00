import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSpanishPlate } from '@/domain/identifiers';
import { fixedColors, fonts, maxFontScale } from '@/theme';
import { Text } from './Text';

const FONT_SIZES = { small: 15, large: 21 };

type PlateChipProps = { plate: string; isTrailer?: boolean; size?: keyof typeof FONT_SIZES };

/** A number plate, red for a trailer. Stretches in a column: put it in an `HStack`. */
export function PlateChip({ plate, isTrailer, size = 'small' }: PlateChipProps) {
  const { t } = useTranslation();
  const fontSize = FONT_SIZES[size];
  return (
    <View
      accessible
      role="img"
      aria-label={t(isTrailer ? 'common.trailerPlate' : 'common.plate', { plate })}
      style={[
        styles.frame,
        { backgroundColor: isTrailer ? fixedColors.trailerPlate : fixedColors.paper },
      ]}
    >
      <View style={[styles.band, { width: fontSize * 0.85 }]}>
        {isSpanishPlate(plate) && (
          <Text
            allowFontScaling={false}
            style={[styles.country, { fontSize: fontSize * 0.56, lineHeight: fontSize }]}
          >
            E
          </Text>
        )}
      </View>
      <Text
        maxFontSizeMultiplier={maxFontScale.title}
        style={[
          styles.text,
          { fontSize, lineHeight: fontSize * 1.5, paddingHorizontal: fontSize * 0.42 },
        ]}
      >
        {plate}
      </Text>
    </View>
  );
}

/** The orange panel of a dangerous load, with a UN number or a whole ADR line. */
export function UnPanel({ text }: { text: string }) {
  return (
    <View style={[styles.frame, { backgroundColor: fixedColors.unPanel }]}>
      <Text variant="labelStrong" isCentered style={[styles.text, styles.unText]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: fixedColors.print,
    overflow: 'hidden',
  },
  band: {
    backgroundColor: fixedColors.plateBand,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  country: { color: fixedColors.paper, fontFamily: fonts.bold, letterSpacing: 0 },
  text: { color: fixedColors.print, fontFamily: fonts.bold, letterSpacing: 0 },
  unText: { paddingHorizontal: 7, paddingVertical: 2 },
});
