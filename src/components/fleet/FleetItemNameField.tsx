import { useTranslation } from 'react-i18next';
import type { FleetItemKind } from '@/domain/fleet';
import { TextField, type TextFieldProps } from '../TextField';

/** A vehicle's or trailer's plate, or a driver's name. */
export function FleetItemNameField({
  kind,
  ...fieldProps
}: Omit<TextFieldProps, 'label'> & { kind: FleetItemKind }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`fleet.${kind}.name`)}
      placeholder={t(`fleet.${kind}.placeholder`)}
      autoCapitalize={kind === 'driver' ? 'words' : 'characters'}
      {...fieldProps}
    />
  );
}
