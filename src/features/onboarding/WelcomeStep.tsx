import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepLayout, type StepProps } from './StepLayout';
import { Artwork } from '../../ui/Artwork';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { useScreenInsets } from '../../ui/use-screen-insets';

/** The bottom of the artwork is plain ground, on which the title may begin. */
const MAX_TITLE_OVERLAP = 84;

export function WelcomeStep({ onContinue }: Pick<StepProps, 'onContinue'>): ReactNode {
  const insets = useScreenInsets();
  return (
    <StepLayout
      step="welcome"
      artwork={
        <View style={styles.sky}>
          <View style={[styles.artworkFrame, { top: -insets.top }]}>
            <Artwork name="onboarding-welcome" />
            <View style={styles.spacer} />
          </View>
          <Text variant="sectionTitle" align="center" maxFontSizeMultiplier={1}>
            Sleep Home
          </Text>
        </View>
      }
      title={'A bedroom that\nfollows your sleep'}
      message={'Your lights, thermostat and fan adjust gently\u00a0as you move through the night.'}
      button={{ label: 'Get started', onPress: onContinue }}
      footnote="No account. Health data stays on your iPhone."
      footnoteIcon={Lock}
    />
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, minHeight: 324, paddingTop: spacing.xxs },
  // Artwork that is taller than the frame loses its top, never the house.
  artworkFrame: {
    justifyContent: 'flex-end',
    position: 'absolute',
    left: -layout.screenMargin,
    right: -layout.screenMargin,
    bottom: -MAX_TITLE_OVERLAP,
  },
  spacer: { flexGrow: 1 },
});
