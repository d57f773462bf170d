import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { usePhoneDisplay } from './use-phone-display';
import { navigateBack } from '../../src/ui/navigate-back';
import { colors, radii } from '../../src/ui/theme';

export function BrowserScreenContainer({ children }: PropsWithChildren): ReactNode {
  return <SimulatedSafeArea topOffset={0}>{children}</SimulatedSafeArea>;
}

/** Draws the card that iOS puts around a sheet. A tap above it stands in for the swipe down. */
export function BrowserSheetContainer({ children }: PropsWithChildren): ReactNode {
  const { insets } = usePhoneDisplay();
  return (
    <View style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={navigateBack} style={{ height: insets.top }} />
      <View style={styles.sheet}>
        <SimulatedSafeArea topOffset={insets.top}>{children}</SimulatedSafeArea>
      </View>
    </View>
  );
}

/** Provides an iPhone's metrics for a view that starts `topOffset` below the display's top. */
function SimulatedSafeArea({
  topOffset,
  children,
}: PropsWithChildren<{ topOffset: number }>): ReactNode {
  const { bounds, insets } = usePhoneDisplay();
  const metrics = useMemo(
    () => ({
      frame: { x: 0, y: topOffset, width: bounds.width, height: bounds.height - topOffset },
      insets: { ...insets, top: insets.top - topOffset },
    }),
    [bounds, insets, topOffset],
  );
  return (
    <SafeAreaFrameContext value={metrics.frame}>
      <SafeAreaInsetsContext value={metrics.insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
});
