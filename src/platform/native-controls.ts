import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import type { Locale } from '../domain/settings/locale';

export interface TimeWheelProps {
  /** Spoken by VoiceOver. */
  label: string;
  /** Minutes since midnight, 0 to 1439. */
  minuteOfDay: number;
  locale: Locale;
  onChange: (minuteOfDay: number) => void;
}

export interface DialogAction<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  /** One or two actions. The dialog adds the one that cancels. */
  actions: readonly DialogAction<Value>[];
  cancelLabel: string;
}

/** The iOS user interface that a browser lacks. An entry point hands it to the app. */
export interface NativeControls {
  TimeWheel: ComponentType<TimeWheelProps>;
  /** Provides the safe area of the whole display. */
  ScreenContainer: ComponentType<PropsWithChildren>;
  /** Provides the safe area of a route that is presented as a sheet. */
  SheetContainer: ComponentType<PropsWithChildren>;
  /** Shows toasts above any sheet. */
  ToastContainer: ComponentType<{ children: ReactNode }>;
  /** Resolves to the chosen action's `value`, or to `null` when the user cancels. */
  showDialog: <const Value>(dialog: Dialog<Value>) => Promise<Value | null>;
}
