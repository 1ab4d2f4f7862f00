import { View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

type Props = ViewProps & { gap?: number };

export function VStack({ gap = spacing.md, style, ...props }: Props) {
  return <View style={[{ gap }, style]} {...props} />;
}

export function HStack({ gap = spacing.sm, wraps, style, ...props }: Props & { wraps?: boolean }) {
  return (
    <View
      style={[
        { gap, flexDirection: 'row', alignItems: 'center', flexWrap: wraps ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}
