import BottomSheet from '@expo/ui/community/bottom-sheet';
import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useColors } from '@/contexts/settings';
import type { SheetProps } from '@/services';
import { recordSheetDismissal, waitForSheetDismissal } from '../sheet-dismissal';

const FULL_SNAP_POINTS = ['94%'];
const MAX_CONTENT_HEIGHT_RATIO = 0.85;

/**
 * The children stay in the React tree, so they keep their contexts and can hold another sheet.
 * Both native sheets keep them clear of the home indicator and the keyboard.
 */
export function Sheet({ isOpen, size, onClose, children }: SheetProps) {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [isPresented, setIsPresented] = useState(false);
  // A parent can answer a swipe by staying open. The count presents the sheet again.
  const [userDismissalCount, setUserDismissalCount] = useState(0);

  useEffect(() => {
    if (!isOpen) return;
    let isCurrent = true;
    void waitForSheetDismissal().then(() => isCurrent && setIsPresented(true));
    return () => {
      isCurrent = false;
      setIsPresented(false);
      recordSheetDismissal();
    };
  }, [isOpen, userDismissalCount]);

  function handleNativeClose() {
    // BottomSheet also reports a dismissal that `index` asked for.
    if (!isPresented) return;
    setUserDismissalCount((count) => count + 1);
    onClose();
  }

  return (
    <BottomSheet
      index={isPresented ? 0 : -1}
      snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor: colors.background }}
      onClose={handleNativeClose}
    >
      {size === 'full' ? (
        // On Android a sheet is a window of its own, outside the app's gesture root.
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      ) : (
        <ScrollView
          style={{ maxHeight: height * MAX_CONTENT_HEIGHT_RATIO }}
          alwaysBounceVertical={false}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
    </BottomSheet>
  );
}
