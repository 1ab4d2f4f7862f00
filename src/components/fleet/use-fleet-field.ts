import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';
import type { FleetErrorCode } from '@/domain/fleet';

export type FleetForm = Pick<
  FormikProps<unknown>,
  'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'
>;

/** Returns the function that binds a `TextField` to a form validated by `domain/fleet`. */
export function useFleetField(form: FleetForm) {
  const { t } = useTranslation();
  return (name: string) => {
    const { value, touched, error } = form.getFieldMeta<string>(name);
    return {
      value,
      error: touched && error ? t(`fleet.errors.${error as FleetErrorCode}`) : undefined,
      onChangeText: (text: string) => void form.setFieldValue(name, text),
      // Passing through an empty field is no error yet. Submitting marks every field.
      onBlur: () => void (value && form.setFieldTouched(name)),
    };
  };
}
