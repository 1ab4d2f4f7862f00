import { getIn } from 'formik';
import { useTranslation } from 'react-i18next';
import type { FieldErrors } from '@/domain/draft/field-schemas';
import { joinParts } from '@/domain/text';
import type { DraftShipment } from '@/domain/types';

/** These keep their identity across renders, so that an unchanged goods line can skip one. */
export type FormActions = {
  /** Asks first if the change would clear a signature. */
  updateDraft(update: (draft: DraftShipment) => DraftShipment): void;
  setValue(path: string, value: unknown): void;
  setTouched(path: string, isTouched: boolean): void;
  /** The active field shows its suggestions. It outlives the blur that precedes a tap on one. */
  setActivePath(path: string | undefined): void;
};

/** The part of the form at `path`. The keys of `errors`, and `activePath`, are relative to it. */
export type FormSection<Values> = {
  path: string;
  values: Values;
  /** Only the errors that are showing. */
  errors: FieldErrors;
  activePath?: string;
  actions: FormActions;
};

export type TextKey<Values> = {
  [Key in keyof Values & string]-?: string extends Values[Key] ? Key : never;
}[keyof Values & string];

export function getSubsection<Values, Key extends keyof Values & (string | number)>(
  section: FormSection<Values>,
  key: Key,
): FormSection<Values[Key]> {
  const prefix = `${key}.`;
  const toRelativePath = (path?: string) =>
    path?.startsWith(prefix) ? path.slice(prefix.length) : undefined;
  const errors: FieldErrors = {};
  for (const [path, error] of Object.entries(section.errors)) {
    const relativePath = toRelativePath(path);
    if (relativePath) errors[relativePath] = error;
  }
  return {
    path: joinParts([section.path, String(key)], '.'),
    values: section.values[key],
    errors,
    activePath: toRelativePath(section.activePath),
    actions: section.actions,
  };
}

/** Connects controls to the fields of `section`. */
export function useFields<Values>({ path, values, errors, actions }: FormSection<Values>) {
  const { t } = useTranslation();
  const toFullPath = (key: string) => joinParts([path, key], '.');

  function getError(key: string): string | undefined {
    const errorKey = errors[key];
    return errorKey && t(errorKey);
  }

  function setField<Key extends keyof Values & string>(key: Key, value: Values[Key]) {
    actions.setValue(toFullPath(key), value);
  }

  /** An error appears when the field is left with text in it, and goes as soon as it is fixed. */
  function bindText(key: TextKey<Values>) {
    const value: string = getIn(values, key);
    return {
      value,
      error: getError(key),
      onChangeText: (text: string) => actions.setValue(toFullPath(key), text),
      onFocus() {
        actions.setActivePath(toFullPath(key));
        if (!errors[key]) actions.setTouched(toFullPath(key), false);
      },
      onBlur() {
        if (value) actions.setTouched(toFullPath(key), true);
      },
    };
  }

  return { bindText, getError, setField };
}

export type TextBinding = ReturnType<ReturnType<typeof useFields>['bindText']>;
