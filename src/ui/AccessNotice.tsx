import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { NoticeCard } from './NoticeCard';
import { Span } from './Text';
import { colors } from './theme';
import type { PressHandler } from './use-single-press';

/** iOS opens only an app's own page of Settings, so each notice spells out its path. */
export const ACCESS_NOTICES = {
  health: {
    title: 'No sleep data found',
    cause: 'You may not have slept with your watch yet, or access is off.',
    settingsPath: 'Privacy & Security › Health › Sleep\u00a0Home',
  },
  home: {
    title: 'Home access is off',
    cause: 'Sleep Home can’t see your lights, thermostat or fan.',
    settingsPath: 'Privacy & Security › Home › Sleep\u00a0Home',
  },
};

export interface AccessNoticeProps {
  subject: keyof typeof ACCESS_NOTICES;
  /** A sentence that precedes the cause. */
  consequence?: string;
  onOpenSettings: PressHandler;
  onCheckAgain: PressHandler;
  style?: StyleProp<ViewStyle>;
}

export function AccessNotice({
  subject,
  consequence,
  onOpenSettings,
  onCheckAgain,
  style,
}: AccessNoticeProps): ReactNode {
  const { title, cause, settingsPath } = ACCESS_NOTICES[subject];
  return (
    <NoticeCard
      title={title}
      message={
        <>
          {[consequence, cause, 'Turn it on in Settings:\n'].filter(Boolean).join(' ')}
          <Span font="medium" color={colors.primary}>
            {settingsPath}
          </Span>
        </>
      }
      actions={[
        { label: 'Open Settings', trailingIcon: ArrowUpRight, onPress: onOpenSettings },
        { label: 'Check again', onPress: onCheckAgain },
      ]}
      style={style}
    />
  );
}
