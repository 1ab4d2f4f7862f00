import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormScrollView, type FormScrollViewHandle } from '../FormScrollView';

type Props = {
  form: { submitForm(): Promise<unknown>; isSubmitting: boolean; status?: 'saveFailed' };
  children: ReactNode;
  secondaryAction?: ReactNode;
};

/** The content of a `full` sheet: the fields, a failed save's message and the Save button. */
export function SheetForm({ form, children, secondaryAction }: Props) {
  const { t } = useTranslation();
  const scrollView = useRef<FormScrollViewHandle>(null);

  async function submitForm() {
    await form.submitForm();
    scrollView.current?.scrollToFirstError();
  }

  return (
    <FormScrollView ref={scrollView}>
      {children}
      {form.status === 'saveFailed' && <Banner tone="error" title={t('common.saveFailed')} />}
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={submitForm} />
      {secondaryAction}
    </FormScrollView>
  );
}
