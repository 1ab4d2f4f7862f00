import { getIn, setIn, useFormik } from 'formik';
import noop from 'lodash/noop';
import pickBy from 'lodash/pickBy';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { FieldErrors } from '@/domain/draft/field-schemas';
import { getDraftErrors } from '@/domain/draft/validation';
import type { DraftShipment } from '@/domain/types';
import type { FormActions, FormSection } from './form-section';
import { useDraftContext } from './use-draft-context';
import { useSignatureGuard } from './use-signature-guard';

/** A picker gives these a whole value at once, so their errors need not wait for a blur. */
const DATE_PATHS = ['loadingAt', 'departureAt', 'expectedDeliveryDate'];

export type DraftForm = ReturnType<typeof useDraftForm>;

export function useDraftForm(initialDraft: DraftShipment) {
  const context = useDraftContext();
  const formik = useFormik({ initialValues: initialDraft, onSubmit: noop });
  const { values: draft, touched, setFieldTouched } = formik;
  const [activePath, setActivePath] = useState<string>();

  const guard = useSignatureGuard(formik, context);
  const updateDraft = useLatestCallback(guard.updateDraft);
  const actions = useMemo<FormActions>(
    () => ({
      updateDraft,
      setValue: (path, value) => updateDraft((current) => setIn(current, path, value)),
      setTouched: (path, isTouched) => void setFieldTouched(path, isTouched, false),
      setActivePath,
    }),
    [updateDraft, setFieldTouched],
  );

  // Derived here and not by Formik, because the fleet and the date can invalidate unchanged values.
  const errors = getDraftErrors(draft, context);

  function getVisibleErrors(step: number): FieldErrors {
    return pickBy(
      errors[step],
      (_error, path) => DATE_PATHS.includes(path) || getIn(touched, path),
    );
  }

  function revealErrors(step: number) {
    for (const path of Object.keys(errors[step] ?? {})) actions.setTouched(path, true);
  }

  function getSection(step: number): FormSection<DraftShipment> {
    return { path: '', values: draft, errors: getVisibleErrors(step), activePath, actions };
  }

  return {
    draft,
    context,
    errors,
    actions,
    clearReason: guard.clearReason,
    getSection,
    revealErrors,
  };
}
