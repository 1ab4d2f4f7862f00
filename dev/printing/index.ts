export { createChromiumPrinter, type ChromiumPrinter } from './chromium-printer';
export { findChromiumExecutable } from './find-chromium';
