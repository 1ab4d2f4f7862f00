import type { Locator } from '@playwright/test';

const STROKE_POINT_COUNT = 48;

/** Draws one looping stroke across `canvas`. */
export async function drawSignature(canvas: Locator): Promise<void> {
  // Waits until the canvas is visible and has stopped moving.
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error('The signature canvas has no bounding box');
  const { mouse } = canvas.page();

  for (let index = 0; index <= STROKE_POINT_COUNT; index += 1) {
    const progress = index / STROKE_POINT_COUNT;
    const angle = progress * Math.PI * 9;
    const amplitude = 0.28 * (1 - progress * 0.75);
    await mouse.move(
      box.x + box.width * (0.2 + progress * 0.6 + Math.sin(angle) * 0.05),
      box.y + box.height * (0.5 + Math.cos(angle) * amplitude),
    );
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
