import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { LastNightRow } from './LastNightRow';
import { RecipeSection } from './RecipeSection';
import { TonightChips } from './TonightChips';
import { TonightFooter } from './TonightFooter';
import { useReadiness } from './use-readiness';
import { WakeWindowBlock } from './WakeWindowBlock';
import { useAccessNotice } from '../../state/use-access-notice';
import { AccessNotice } from '../../ui/AccessNotice';
import { ARTWORK_IMAGES } from '../../ui/artwork-images';
import { Screen } from '../../ui/Screen';
import { Separator } from '../../ui/Separator';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';

/** Vertical positions in the unscaled sky. Text loses its contrast below `glow`. */
const SKY_Y = { header: 60, glow: 232, ground: 372 };

export function TonightScreen(): ReactNode {
  const readiness = useReadiness();
  const accessNotice = useAccessNotice('health');
  const [textHeight, setTextHeight] = useState(0);
  const skyScale = useSafeAreaFrame().width / ARTWORK_IMAGES['sky-dusk'].width;
  // Large text moves the horizon down.
  const skyOffset = Math.max(0, SKY_Y.header + textHeight - SKY_Y.glow * Math.max(1, skyScale));

  return (
    <Screen
      backdrop="sky-dusk"
      backdropOffset={skyOffset}
      footer={<TonightFooter readiness={readiness} />}
      contentStyle={styles.content}
    >
      <View style={{ minHeight: SKY_Y.ground * skyScale + skyOffset - SKY_Y.header }}>
        <View onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}>
          <TabHeader title="Tonight" />
          <WakeWindowBlock now={readiness.now} />
        </View>
      </View>
      <TonightChips readiness={readiness} />
      {!readiness.hasHealthData && (
        <AccessNotice
          {...accessNotice}
          consequence="Recipes can’t run without it."
          style={styles.notice}
        />
      )}
      <RecipeSection readiness={readiness} />
      <Separator />
      <LastNightRow now={readiness.now} />
      <Separator />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxs },
  notice: { marginTop: spacing.sm },
});
