import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { changeActionDevice } from './action-modes';
import { ActionMenu } from './ActionMenu';
import { ActionRow } from './ActionRow';
import { DevicePicker } from './DevicePicker';
import { FieldError } from './FieldError';
import { NoActions } from './NoActions';
import type { DraftState } from './use-recipe-draft';
import { useValueFormat } from './use-value-format';
import type { Device } from '../../../domain/devices/device';
import { findDevice } from '../../../domain/devices/device-roles';
import { type ActionDraft, createActionDraft } from '../../../domain/recipes/recipe-draft';
import type { DraftErrors } from '../../../domain/recipes/validate-draft';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { Card } from '../../../ui/Card';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Separator } from '../../../ui/Separator';
import { spacing } from '../../../ui/theme';

/** A picker without `row` adds an action. */
type OpenSheet = { type: 'menu'; row: ActionDraft } | { type: 'picker'; row: ActionDraft | null };

interface ActionListProps extends DraftState {
  errors: DraftErrors | null;
  firstInvalidRowRef: Ref<View>;
  scrollToView: (view: View) => void;
}

export function ActionList({
  draft: { actions: rows, triggerStage },
  errors,
  firstInvalidRowRef,
  scrollToView,
  updateDraft,
  replaceRow,
}: ActionListProps): ReactNode {
  const catalog = useDeviceCatalog();
  const format = useValueFormat();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const firstInvalidIndex = errors?.actions.findIndex((error) => error !== null);

  const openMenu = useCallback((row: ActionDraft) => {
    Keyboard.dismiss();
    setSheet({ type: 'menu', row });
  }, []);
  const closeSheet = (): void => setSheet(null);
  const addAction = (): void => {
    Keyboard.dismiss();
    setSheet({ type: 'picker', row: null });
  };
  const selectDevice = (row: ActionDraft | null, device: Device): void => {
    if (row) replaceRow(row.deviceId, changeActionDevice(row, device, format));
    else updateDraft({ actions: [...rows, createActionDraft(device, format)] });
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
                replaceRow={replaceRow}
                onOpenMenu={openMenu}
                scrollToView={scrollToView}
              />
              {sheet?.type === 'menu' && sheet.row === row && (
                <ActionMenu
                  row={row}
                  device={device}
                  onChange={(nextRow) => replaceRow(device.id, nextRow)}
                  onChangeDevice={() => setSheet({ type: 'picker', row })}
                  onRemove={() => updateDraft({ actions: rows.filter((other) => other !== row) })}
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
