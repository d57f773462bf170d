import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { layout } from './theme';

interface ListScreenProps<Item>
  extends ScreenFrameProps, Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** The content above the rows. */
  header?: ReactNode;
}

/** A `Screen` whose rows are virtualized. */
export function ListScreen<Item>({
  header,
  backdrop,
  backdropOffset,
  toolbar,
  footer,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame
      backdrop={backdrop}
      backdropOffset={backdropOffset}
      toolbar={toolbar}
      footer={footer}
    >
      {({ backdrop: backdropView, paddingTop, paddingBottom, scrollProps }) => (
        <FlashList
          contentContainerStyle={{ paddingHorizontal: layout.screenMargin, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View style={[styles.header, { paddingTop }]}>
              {backdropView}
              {header}
            </View>
          }
          {...scrollProps}
          {...listProps}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -layout.screenMargin, paddingHorizontal: layout.screenMargin },
});
