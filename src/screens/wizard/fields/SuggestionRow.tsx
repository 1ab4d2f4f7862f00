import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';

type Props = { title: string; subtitle?: string; icon?: IconName; onPress(): void };

export function SuggestionRow({ icon = 'time-outline', ...rowProps }: Props) {
  return (
    <Row
      {...rowProps}
      leading={<Icon name={icon} size={20} color="textSecondary" />}
      isStrong
      hasChevron={false}
    />
  );
}
