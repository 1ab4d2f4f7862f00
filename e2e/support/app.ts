import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Controls } from '@dev/controls';
import type { TestSetup } from '@dev/preview/test-bridge';
import { SAMPLE_NOW } from '@dev/sample-time';
import {
  copyWithNewIds,
  lengthenNames,
  sampleFleet,
  seedAccount,
  shiftDatesToToday,
  type Seed,
} from '@dev/seed';
import { signInThroughApi } from '@dev/stack/api-server';
import type { IssuedShipment, Shipment } from '@/domain/types';
import { emulateScreen } from './screen';
import type { Stack } from './stack';
import type { Variant } from './variants';

type AccountOptions<Value extends Shipment> = Seed<Value> & {
  email?: string;
  /** Prints the seeded shipments, which takes seconds. Otherwise their PDFs are blank pages. */
  hasRealPdfs?: boolean;
};

type LaunchOptions = {
  path?: string;
  /** False starts the app before it has downloaded the account, as on a new phone. */
  isRestored?: boolean;
  /** False launches a build that has no Mapbox token. */
  hasMap?: boolean;
};

type AppContext = { page: Page; stack: Stack; variant: Variant; t: TFunction };

export function createEmail(): string {
  return `marta.${randomUUID().slice(0, 6)}@example.com`;
}

/** Prepares `page` to run the preview as a phone, and returns the helpers that drive it. */
export async function attachApp({ page, stack, variant, t }: AppContext) {
  const startedAt = new Date(shiftDatesToToday(SAMPLE_NOW));
  const setup: TestSetup = {
    controls: {},
    clockOffsetMs: startedAt.getTime() - Date.now(),
    fontScale: variant.fontScale,
  };
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  await page.exposeFunction('getTestSetup', () => setup);
  await emulateScreen(page, variant);

  /** Launches the app at `path`. Its storage is kept, as after a force-close. */
  async function open(path = '/') {
    const errorCount = uncaughtErrors.length;
    const response = await page.goto(path);
    if (response?.ok() === false) {
      throw new Error(`The preview server answered ${response.status()}. Is PREVIEW_METRO_URL up?`);
    }
    await page
      .waitForFunction(() => window.setControls)
      .catch((error: unknown) => {
        throw new Error(`The preview did not start: ${uncaughtErrors[errorCount] ?? error}`);
      });
    setup.session = undefined;
  }

  /** Creates an account through the API. The returned shipments have new ids and today's dates. */
  async function createAccount<Value extends Shipment = IssuedShipment>({
    email = createEmail(),
    fleet = sampleFleet,
    shipments = [],
    hasRealPdfs,
  }: AccountOptions<Value> = {}) {
    const { token, api, syncApi } = await signInThroughApi(stack.apiUrl, stack.inbox, email);
    const seed = shiftDatesToToday({ fleet, shipments: shipments.map(copyWithNewIds) });
    const storedShipments = await seedAccount(
      syncApi,
      variant.hasLongNames ? lengthenNames(seed) : seed,
      hasRealPdfs ? stack.printer : undefined,
    );
    return { email, token, api, shipments: storedShipments };
  }

  async function openAccount({ token }: { token: string }, options: LaunchOptions = {}) {
    setup.session = { token, isRestored: options.isRestored };
    setup.hasMap = options.hasMap;
    await open(options.path);
  }

  /** Takes effect at once and holds across launches. */
  async function setControls(change: Partial<Controls>) {
    Object.assign(setup.controls, change);
    await page.evaluate((controls) => window.setControls?.(controls), change);
  }

  return {
    page,
    /** What the app's clock showed when the test began: SAMPLE_NOW's time, today. */
    startedAt,
    uncaughtErrors,
    open,
    createAccount,
    openAccount,
    setControls,
    /** Airplane mode. The browser's own would also cut the page off from the print server. */
    setOffline: (isOffline: boolean) => setControls({ isOffline }),

    async openSignedIn<Value extends Shipment = IssuedShipment>(
      options: AccountOptions<Value> & LaunchOptions = {},
    ) {
      const account = await createAccount(options);
      await openAccount(account, options);
      return account;
    },

    /** Goes through the sign-in screens, from the welcome screen, with the code from the inbox. */
    async signInWithCode(email = createEmail()) {
      await page.getByRole('button', { name: t('signIn.welcome.useEmail') }).click();
      await page.getByRole('textbox').fill(email);
      await page.keyboard.press('Enter');
      await page.getByLabel(t('common.code')).fill(await stack.inbox.readCode(email));
      return email;
    },
  };
}

export type App = Awaited<ReturnType<typeof attachApp>>;
