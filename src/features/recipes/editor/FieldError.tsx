import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';

import { IconLabel } from '../../../ui/IconLabel';
import { colors } from '../../../ui/theme';

interface FieldErrorProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  // iOS does not announce the alert role by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={style}>
      <IconLabel icon={CircleAlert} color={colors.alert}>
        {message}
      </IconLabel>
    </View>
  );
}
