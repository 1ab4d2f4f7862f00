import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SignerRole } from '@/domain/draft/types';
import { drawSignature } from './gestures';

/** Locators and steps of the wizard, in the language of `t`. */
export function getWizard(page: Page, t: TFunction) {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const canvas = page.getByRole('img', { name: t('signature.canvas') });

  return {
    getField,
    getButton,
    canvas,
    goNext: () => getButton(t('common.next')).click(),
    waitForStep: (step: number) =>
      page.getByRole('heading', { name: t('wizard.stepOf', { step, stepCount: 4 }) }).waitFor(),

    /** Draws on the open pad, once it has rotated and asks for the signature of `role`. */
    async drawAs(role: SignerRole) {
      await page.getByRole('heading', { name: t(`signature.titles.${role}`) }).waitFor();
      await page.waitForFunction(() => window.innerWidth > window.innerHeight);
      await drawSignature(canvas);
    },
  };
}
