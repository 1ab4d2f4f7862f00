import { Platform } from 'react-native';

export const SHEET_DISMISSAL_MS = 500;

let dismissal = Promise.resolve();

/** UIKit drops a presentation that starts while another sheet is sliding out. */
export function recordSheetDismissal(): void {
  if (Platform.OS !== 'ios') return;
  dismissal = new Promise((resolve) => setTimeout(resolve, SHEET_DISMISSAL_MS));
}

export function waitForSheetDismissal(): Promise<void> {
  return dismissal;
}
