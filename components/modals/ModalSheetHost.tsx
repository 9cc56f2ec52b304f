import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

const CountSheetsContext = createContext<(change: 1 | -1) => void>(() => {});

/** Shows modal sheets over the app, and keeps a screen reader out of the app while one is open. */
export function ModalSheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheets, countSheets] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <CountSheetsContext value={countSheets}>
      <BottomSheetModalProvider>
        <View
          // TalkBack knows no modal views, so for it the app has to be hidden.
          importantForAccessibility={openSheets > 0 ? 'no-hide-descendants' : 'auto'}
          // Or the phone would make this view only while it hides, and move every screen into it.
          collapsable={false}
          style={styles.app}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheetsContext>
  );
}

/** Holds one sheet. VoiceOver passes over the siblings of a modal view, which here are the app. */
export function OverApp({ children }: { children?: ReactNode }): ReactNode {
  const countSheets = use(CountSheetsContext);
  useEffect(() => {
    countSheets(1);
    return () => countSheets(-1);
  }, [countSheets]);

  return (
    <View accessibilityViewIsModal style={styles.overApp}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overApp: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
