import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../src/ui/Card';
import { Text } from '../../../src/ui/Text';
import { spacing } from '../../../src/ui/theme';

interface ControlGroupProps {
  title: string;
  description?: string;
}

export function ControlGroup({
  title,
  description,
  children,
}: PropsWithChildren<ControlGroupProps>): ReactNode {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.texts}>
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        {description !== undefined && <Text variant="note">{description}</Text>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, texts: { gap: 2 } });
