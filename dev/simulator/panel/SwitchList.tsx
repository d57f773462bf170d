import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../src/ui/ListRow';
import { Separator } from '../../../src/ui/Separator';
import { Switch } from '../../../src/ui/Switch';
import { sizes, spacing } from '../../../src/ui/theme';
import { useSimulator } from '../use-simulator';

interface SwitchItem {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchList({ items }: { items: readonly SwitchItem[] }): ReactNode {
  const simulator = useSimulator();
  return (
    <View style={styles.list}>
      {items.map(({ label, description, value, onChange }, index) => (
        <Fragment key={label}>
          {index > 0 && <Separator />}
          <ListRow
            title={label}
            subtitle={description}
            style={styles.row}
            trailing={
              <Switch
                label={label}
                value={value}
                onChange={(newValue) => simulator.runAction(() => onChange(newValue))}
              />
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.xxs },
  row: { minHeight: sizes.touchTarget, paddingVertical: 2 },
});
