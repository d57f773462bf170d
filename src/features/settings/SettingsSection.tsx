import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

/** Draws a separator between its rows. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} />}
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Separator />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
