import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type OnboardingStep, StepIndicator } from './StepIndicator';
import { useTransitionValue } from '../../ui/animation';
import { Button, type ButtonProps } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { motion, spacing } from '../../ui/theme';
import { Toolbar } from '../../ui/Toolbar';
import type { PressHandler } from '../../ui/use-single-press';

/** The footnote is fixed below the button, where larger text would leave no room to scroll. */
const MAX_FOOTNOTE_FONT_SCALE = 1.4;

export interface StepProps {
  onBack: () => void;
  onContinue: PressHandler;
}

interface StepLayoutProps {
  step: OnboardingStep;
  /** Takes the height that the text leaves. */
  artwork: ReactNode;
  title: string;
  message: string;
  button: Pick<ButtonProps, 'label' | 'onPress'>;
  footnote: string;
  footnoteIcon?: IconComponent;
  onBack?: () => void;
  children?: ReactNode;
}

export function StepLayout({
  artwork,
  title,
  message,
  onBack,
  children,
  ...footerProps
}: StepLayoutProps): ReactNode {
  const opacity = useTransitionValue(1, motion.revealMs, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // The steps share one route, so VoiceOver would not notice a new one.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      <Screen
        backdrop="none"
        toolbar={onBack && <Toolbar onBack={onBack} />}
        footer={<StepFooter {...footerProps} />}
      >
        {artwork}
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text align="center" style={styles.message}>
          {message}
        </Text>
        {children}
      </Screen>
    </Animated.View>
  );
}

function StepFooter({
  step,
  button,
  footnote,
  footnoteIcon,
}: Pick<StepLayoutProps, 'step' | 'button' | 'footnote' | 'footnoteIcon'>): ReactNode {
  return (
    <>
      <StepIndicator step={step} />
      <Button {...button} />
      <View style={styles.footnote}>
        {footnoteIcon && <Icon icon={footnoteIcon} size={14} />}
        <Text
          variant="note"
          align="center"
          maxFontSizeMultiplier={MAX_FOOTNOTE_FONT_SCALE}
          style={styles.footnoteText}
        >
          {footnote}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  message: { alignSelf: 'center', maxWidth: 340, marginVertical: spacing.sm },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 14,
    marginBottom: spacing.xs,
  },
  footnoteText: { flexShrink: 1 },
});
