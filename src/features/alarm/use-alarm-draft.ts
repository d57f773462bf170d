import { useState } from 'react';
import { useStore } from 'zustand';

import { type Alarm, isSameAlarm } from '../../domain/alarm/alarm';
import type { AlarmControllerState } from '../../services/alarm/alarm-controller';
import { useDiscardPrompt } from '../../state/use-discard-prompt';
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
  const state = useStore(store);
  const [draft, setDraft] = useState(() => getInitialDraft(state));

  useDiscardPrompt({
    hasChanges: !isSameAlarm(draft, getInitialDraft(state)),
    isStored: () => isSameAlarm(draft, store.getState().alarm),
    message: 'Your alarm stays as it was.',
  });

  return {
    draft,
    isSaved: draft.enabled && isSameAlarm(draft, state.alarm),
    updateDraft: (changes) => setDraft((current) => ({ ...current, enabled: true, ...changes })),
  };
}
