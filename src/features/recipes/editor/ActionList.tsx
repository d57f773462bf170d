import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { changeActionDevice } from './action-modes';
import { ActionMenu } from './ActionMenu';
import { ActionRow } from './ActionRow';
import { DevicePicker } from './DevicePicker';
import { FieldError } from './FieldError';
import { NoActions } from './NoActions';
import { useValueFormat } from './use-value-format';
import type { Device } from '../../../domain/devices/device';
import { findDevice } from '../../../domain/devices/device-roles';
import {
  type ActionDraft,
  createActionDraft,
  type RecipeDraft,
} from '../../../domain/recipes/recipe-draft';
import type { DraftErrors } from '../../../domain/recipes/validate-draft';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { Card } from '../../../ui/Card';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Separator } from '../../../ui/Separator';
import { spacing } from '../../../ui/theme';

/** A picker without `row` adds an action. */
type OpenSheet = { type: 'menu'; row: ActionDraft } | { type: 'picker'; row: ActionDraft | null };

interface ActionListProps {
  draft: RecipeDraft;
  errors: DraftErrors | null;
  firstInvalidRowRef: Ref<View>;
  scrollToView: (view: View) => void;
  onChange: (rows: ActionDraft[]) => void;
}

export function ActionList({
  draft: { actions: rows, triggerStage },
  errors,
  firstInvalidRowRef,
  scrollToView,
  onChange,
}: ActionListProps): ReactNode {
  const catalog = useDeviceCatalog();
  const format = useValueFormat();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const firstInvalidIndex = errors?.actions.findIndex((error) => error !== null);

  const openSheet = (nextSheet: OpenSheet): void => {
    Keyboard.dismiss();
    setSheet(nextSheet);
  };
  const closeSheet = (): void => setSheet(null);
  const addAction = (): void => openSheet({ type: 'picker', row: null });
  const replaceRow = (row: ActionDraft, nextRow: ActionDraft): void =>
    onChange(rows.map((other) => (other === row ? nextRow : other)));
  const selectDevice = (row: ActionDraft | null, device: Device): void => {
    if (row) replaceRow(row, changeActionDevice(row, device, format));
    else onChange([...rows, createActionDraft(device, format)]);
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Then"
        action={{ label: 'Add action', icon: Plus, onPress: addAction }}
      />
      <Card style={styles.card}>
        {rows.length === 0 && <NoActions onAdd={addAction} />}
        {errors?.actionList && <FieldError message={errors.actionList} style={styles.error} />}
        {rows.map((row, index) => {
          const device = findDevice(catalog, row.deviceId);
          if (!device) return null;
          return (
            <View key={device.id} ref={index === firstInvalidIndex ? firstInvalidRowRef : null}>
              {index > 0 && <Separator />}
              <ActionRow
                row={row}
                device={device}
                trigger={triggerStage}
                error={errors?.actions[index] ?? null}
                onChange={(nextRow) => replaceRow(row, nextRow)}
                onOpenMenu={() => openSheet({ type: 'menu', row })}
                scrollToView={scrollToView}
              />
              {sheet?.type === 'menu' && sheet.row === row && (
                <ActionMenu
                  row={row}
                  device={device}
                  onChange={(nextRow) => replaceRow(row, nextRow)}
                  onChangeDevice={() => openSheet({ type: 'picker', row })}
                  onRemove={() => onChange(rows.filter((other) => other !== row))}
                  onClose={closeSheet}
                />
              )}
            </View>
          );
        })}
      </Card>
      {sheet?.type === 'picker' && (
        <DevicePicker
          usedDeviceIds={rows.map((row) => row.deviceId)}
          onSelect={(device) => selectDevice(sheet.row, device)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  card: { paddingVertical: 1, paddingRight: spacing.sm },
  error: { marginLeft: spacing.xxl, marginBottom: spacing.sm },
});
