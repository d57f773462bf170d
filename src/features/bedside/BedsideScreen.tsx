import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { BedsideClock } from './BedsideClock';
import { BedsideControls } from './BedsideControls';
import { BedsideHeader } from './BedsideHeader';
import { EndNightButton } from './EndNightButton';
import { LastActionLabel } from './LastActionLabel';
import { NightLightButton } from './NightLightButton';
import { NoDataCard } from './NoDataCard';
import { StartTransition } from './StartTransition';
import { useBedsideDisplay } from './use-bedside-display';
import { useControlsVisibility } from './use-controls-visibility';
import { useActiveNight } from '../../state/use-active-night';
import { useCurrentMinute } from '../../state/use-current-minute';
import { useHealthAccess } from '../../state/use-health-access';
import { Artwork } from '../../ui/Artwork';
import { bedsideColors, layout, spacing } from '../../ui/theme';
import { useScreenInsets } from '../../ui/use-screen-insets';

export function BedsideScreen(): ReactNode {
  const night = useActiveNight();
  const now = useCurrentMinute();
  const insets = useScreenInsets();
  const hasHealthData = useHealthAccess() !== 'no_data';
  const { areControlsVisible, toggleControls } = useControlsVisibility();
  useBedsideDisplay();

  // The route closes one render after its night has ended.
  if (!night) return <View style={styles.screen} />;
  return (
    <View style={styles.screen}>
      <StatusBar hidden style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={toggleControls}
          style={[styles.scrollContent, { paddingTop: insets.top }]}
        >
          <BedsideHeader
            now={now}
            areControlsVisible={areControlsVisible}
            onToggleControls={toggleControls}
          />
          <BedsideClock night={night} now={now} />
          {hasHealthData ? (
            <>
              <View style={styles.horizon}>
                {areControlsVisible ? (
                  <BedsideControls />
                ) : (
                  <Artwork name="bedside-horizon" fit="cover" style={StyleSheet.absoluteFill} />
                )}
              </View>
              <LastActionLabel night={night} now={now} />
            </>
          ) : (
            <View style={styles.notice}>
              {areControlsVisible ? <BedsideControls /> : <NoDataCard />}
            </View>
          )}
        </Pressable>
      </ScrollView>
      <View style={[styles.buttons, { paddingBottom: insets.bottom + spacing.xs }]}>
        {!night.isAway && <NightLightButton />}
        <EndNightButton />
      </View>
      <StartTransition nightStartAt={night.startAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: bedsideColors.background },
  scrollContent: { flexGrow: 1 },
  // The controls take the place of the horizon or the notice, so that the clock does not move.
  horizon: { minHeight: 140, justifyContent: 'center' },
  notice: { minHeight: 190, justifyContent: 'center' },
  buttons: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: layout.screenMargin },
});
