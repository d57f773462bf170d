import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Sound, SOUND_LABELS } from '../../domain/sounds/sound-session';
import type { SoundStatus } from '../../services/sounds/sound-player';
import { useTransitionValue } from '../../ui/animation';
import { Artwork } from '../../ui/Artwork';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, motion, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { PressHandler } from '../../ui/use-single-press';

/** A lower tile would crop the subject of its artwork. */
const MIN_TILE_HEIGHT = 86;
const BADGE_SIZE = 28;
const RING_WIDTH = 2;
const RING_OUTSET = RING_WIDTH + 2;
/** "Fireplace" must fit one line of a tile on the narrowest phone. */
const MAX_FONT_SCALE = 1.7;

interface SoundTileProps {
  sound: Sound;
  /** `null` when another sound is selected. */
  status: SoundStatus | null;
  onPress: PressHandler;
}

export function SoundTile({ sound, status, onPress }: SoundTileProps): ReactNode {
  const isSelected = status !== null;
  const ringOpacity = useTransitionValue(isSelected ? 1 : 0, motion.selectionMs);
  const ringStyle = useAnimatedStyle(() => ({ opacity: ringOpacity.get() }));

  return (
    <Touchable
      role="radio"
      aria-label={SOUND_LABELS[sound]}
      aria-checked={isSelected}
      aria-busy={status === 'loading'}
      accessibilityHint={status === 'playing' ? 'Pauses this sound' : 'Plays this sound'}
      onPress={onPress}
      style={styles.tile}
    >
      <Artwork name={`sound-${sound}`} fit="cover" style={styles.artwork} />
      <Animated.View style={[styles.ring, ringStyle]} />
      {isSelected && <StatusBadge status={status} />}
      <Text
        variant="secondary"
        font="semibold"
        color={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {SOUND_LABELS[sound]}
      </Text>
    </Touchable>
  );
}

function StatusBadge({ status }: { status: SoundStatus }): ReactNode {
  return (
    <View aria-hidden style={styles.badge}>
      {status === 'loading' ? (
        <ActivityIndicator color={colors.onSelected} />
      ) : (
        <Icon
          icon={status === 'playing' ? AudioLines : Play}
          color={colors.onSelected}
          size={sizes.smallIcon}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: MIN_TILE_HEIGHT,
    justifyContent: 'flex-end',
    paddingTop: BADGE_SIZE + spacing.sm,
    paddingBottom: 10,
    paddingHorizontal: 14,
  },
  artwork: { position: 'absolute', inset: 0, borderRadius: radii.tile },
  // At large text sizes the label reaches the bright parts of the artwork.
  label: {
    textShadowColor: colors.background,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 4,
  },
  ring: {
    position: 'absolute',
    inset: -RING_OUTSET,
    borderWidth: RING_WIDTH,
    borderColor: colors.selected,
    borderRadius: radii.tile + RING_OUTSET,
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.selected,
  },
});
