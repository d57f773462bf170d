import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { NoticeCard } from './NoticeCard';
import { colors } from './theme';

interface LockedFeatureProps {
  title: string;
  message: string;
  onUnlock: () => void;
  style?: StyleProp<ViewStyle>;
}

export function LockedFeature({ onUnlock, ...props }: LockedFeatureProps): ReactNode {
  return (
    <NoticeCard
      icon={Lock}
      iconColor={colors.secondary}
      actions={[{ label: 'Unlock with Sleep Home Plus', variant: 'prominent', onPress: onUnlock }]}
      {...props}
    />
  );
}
