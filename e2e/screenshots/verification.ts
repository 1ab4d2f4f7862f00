import { test } from '../support';
import { createVerificationUrls } from '../verification-states';

test('verification page', async ({ app, stack, page, variant, capture }) => {
  for (const { state, url } of await createVerificationUrls(app, stack)) {
    await page.setViewportSize(variant.viewport);
    await page.goto(url);
    await capture(state);

    const height = await page.evaluate(() => document.documentElement.scrollHeight);
    if (height > variant.viewport.height) {
      await page.setViewportSize({ ...variant.viewport, height });
      await capture(`${state}-whole`);
    }
  }
});
