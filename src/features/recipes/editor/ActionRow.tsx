import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeActionMode, describeAction } from './action-modes';
import { FieldError } from './FieldError';
import type { DraftState } from './use-recipe-draft';
import { useValueFormat } from './use-value-format';
import { FIELD_SHAPE, ValueField } from './ValueField';
import type { Device } from '../../../domain/devices/device';
import { getDisplayRole } from '../../../domain/devices/device-noun';
import type { TriggerStage } from '../../../domain/recipes/recipe';
import { type ActionDraft, getValueAttribute } from '../../../domain/recipes/recipe-draft';
import { ATTRIBUTE_LABELS } from '../../../domain/recipes/recipe-schema';
import { Chip } from '../../../ui/Chip';
import { ROLE_ICONS } from '../../../ui/device-roles';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** A shorter text may be the start of a valid value, as "1" is of "18". */
const MIN_COMPLETE_LENGTH = 2;
const ICON_GAP = 14;

interface ActionRowProps extends Pick<DraftState, 'replaceRow'> {
  row: ActionDraft;
  device: Device;
  trigger: TriggerStage;
  error: string | null;
  onOpenMenu: (row: ActionDraft) => void;
  scrollToView: (view: View) => void;
}

export const ActionRow = memo(function ActionRow({
  row,
  device,
  trigger,
  error,
  replaceRow,
  onOpenMenu,
  scrollToView,
}: ActionRowProps): ReactNode {
  const format = useValueFormat();
  const rowRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { icon, color } = ROLE_ICONS[getDisplayRole(device)];
  const valueAttribute = getValueAttribute(row, device);
  const isIncomplete = isFocused && row.valueText.length < MIN_COMPLETE_LENGTH;
  const isErrorVisible = error !== null && !isIncomplete;

  // iOS keeps only the focused input above the keyboard, not the error below it.
  useEffect(() => {
    if (isFocused && isErrorVisible && rowRef.current) scrollToView(rowRef.current);
  }, [isFocused, isErrorVisible, scrollToView]);

  return (
    <View ref={rowRef} role="group" aria-label={device.name}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Changes or removes the action"
          onPress={() => onOpenMenu(row)}
          style={styles.device}
        >
          <Icon icon={icon} color={color} />
          <View style={styles.shrinkable}>
            <Text variant="rowTitle">{device.name}</Text>
            <View style={styles.subtitle}>
              <Text variant="note" style={styles.shrinkable}>
                {describeAction(row, valueAttribute, trigger)}
              </Text>
              <Icon icon={ChevronDown} size={14} />
            </View>
          </View>
        </Touchable>
        {valueAttribute ? (
          <ValueField
            label={`${ATTRIBUTE_LABELS[valueAttribute]} of ${device.name}`}
            attribute={valueAttribute}
            value={row.valueText}
            color={color}
            isFocused={isFocused}
            isInvalid={isErrorVisible}
            onChange={(valueText) => replaceRow(device.id, { ...row, valueText })}
            onFocusChange={setIsFocused}
          />
        ) : (
          <Chip
            role="switch"
            aria-label={`Power of ${device.name}`}
            aria-checked={row.isOn}
            label={row.isOn ? 'On' : 'Off'}
            labelColor={color}
            onPress={() =>
              replaceRow(
                device.id,
                changeActionMode(row, row.isOn ? 'turnOff' : 'turnOn', device, format),
              )
            }
            style={FIELD_SHAPE}
          />
        )}
      </View>
      {isErrorVisible && <FieldError message={error} style={styles.error} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // With large text, a wide field moves below the device.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  device: {
    flexGrow: 1,
    flexBasis: '72%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ICON_GAP,
  },
  shrinkable: { flexShrink: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  error: { marginLeft: sizes.icon + ICON_GAP, marginTop: -2, marginBottom: spacing.sm },
});
