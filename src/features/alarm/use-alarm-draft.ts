import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useStore } from 'zustand';

import { type Alarm, isSameAlarm } from '../../domain/alarm/alarm';
import type { AlarmControllerState } from '../../services/alarm/alarm-controller';
import { useNativeControls } from '../../state/use-native-controls';
import { useServices } from '../../state/use-services';

interface AlarmDraft {
  draft: Alarm;
  /** The draft is the enabled alarm that is stored. */
  isSaved: boolean;
  /** Any edit also switches the alarm on, as in the Clock app. */
  updateDraft: (changes: Partial<Alarm>) => void;
}

/** A first alarm starts switched on, so that Save sets it. */
function getInitialDraft({ alarm, hasSavedAlarm }: AlarmControllerState): Alarm {
  return { ...alarm, enabled: alarm.enabled || !hasSavedAlarm };
}

/** Holds the sheet's edits, and asks before they are discarded. */
export function useAlarmDraft(): AlarmDraft {
  const { store } = useServices().alarmController;
  const { showDialog } = useNativeControls();
  const navigation = useNavigation();
  const state = useStore(store);
  const [draft, setDraft] = useState(() => getInitialDraft(state));

  const confirmDiscard = async (): Promise<boolean> =>
    // Save closes the sheet, possibly before React has rendered the stored alarm.
    isSameAlarm(draft, store.getState().alarm) ||
    (await showDialog({
      title: 'Discard your changes?',
      message: 'Your alarm stays as it was.',
      actions: [{ value: true, label: 'Discard', isDestructive: true }],
      cancelLabel: 'Keep editing',
    })) === true;

  usePreventRemove(!isSameAlarm(draft, getInitialDraft(state)), ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    draft,
    isSaved: draft.enabled && isSameAlarm(draft, state.alarm),
    updateDraft: (changes) => setDraft((current) => ({ ...current, enabled: true, ...changes })),
  };
}
