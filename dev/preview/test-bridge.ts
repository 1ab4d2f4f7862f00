import type { Controls } from '../controls';

export type TestSetup = {
  controls: Partial<Controls>;
  clockOffsetMs: number;
  fontScale: number;
  hasMap?: boolean;
  /** The preview signs in with it before the first render. */
  session?: { token: string; isRestored?: boolean };
};

declare global {
  interface Window {
    /** Playwright defines it (e2e/support/app.ts). */
    getTestSetup?(): Promise<TestSetup>;
    /** Playwright defines it. */
    rotateViewport?(orientation: 'portrait' | 'landscape'): Promise<void>;
    /** The preview defines it once it has started. */
    setControls?(change: Partial<Controls>): void;
  }
}
