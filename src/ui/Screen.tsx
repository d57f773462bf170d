import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { layout } from './theme';

interface ScreenProps extends ScreenFrameProps {
  children?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen that stays clear of the safe areas, the tab bar and the keyboard. */
export function Screen({
  children,
  contentStyle,
  scrollRef,
  ...frameProps
}: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      {({ backdrop, paddingTop, paddingBottom, scrollProps }) => (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.container} {...scrollProps}>
          {backdrop}
          <View style={[styles.content, { paddingTop, paddingBottom }, contentStyle]}>
            {children}
          </View>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: layout.screenMargin },
});
