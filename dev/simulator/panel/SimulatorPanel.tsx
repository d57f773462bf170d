import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActivityCard } from './ActivityCard';
import { BedroomCard } from './BedroomCard';
import { DataControls } from './DataControls';
import { HomeControls } from './HomeControls';
import { NightControls } from './NightControls';
import { NoticeBanner } from './NoticeBanner';
import { PhoneControls } from './PhoneControls';
import { PlaybackControl } from './PlaybackControl';
import { StoreControls } from './StoreControls';
import { TimelineCard } from './TimelineCard';
import { WatchControls } from './WatchControls';
import { CardColorContext } from '../../../src/ui/Card';
import { IconButton } from '../../../src/ui/IconButton';
import { SegmentedControl } from '../../../src/ui/SegmentedControl';
import { Text } from '../../../src/ui/Text';
import { colors, layout, spacing } from '../../../src/ui/theme';
import { useSimulatorState } from '../use-simulator';

const SECTIONS = {
  Night: NightControls,
  Home: HomeControls,
  Phone: PhoneControls,
  Watch: WatchControls,
  Store: StoreControls,
  Data: DataControls,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_OPTIONS = (Object.keys(SECTIONS) as SectionName[]).map((value) => ({
  value,
  label: value,
}));

interface SimulatorPanelProps {
  hasTwoColumns?: boolean;
  /** Adds a Close button. */
  onClose?: () => void;
}

export function SimulatorPanel({ hasTwoColumns = false, onClose }: SimulatorPanelProps): ReactNode {
  const [sectionName, setSectionName] = useState<SectionName>('Night');
  const scrollRef = useRef<ScrollView>(null);
  const playedSegments = useSimulatorState(({ plan }) => plan?.segments);
  // In one column, the control that starts a playback can be a screen below the bedroom.
  useEffect(() => {
    if (playedSegments) scrollRef.current?.scrollTo({ y: 0 });
  }, [playedSegments]);

  const Section = SECTIONS[sectionName];
  const sectionPicker = (
    <SegmentedControl
      label="Controls"
      options={SECTION_OPTIONS}
      value={sectionName}
      onChange={setSectionName}
    />
  );

  return (
    <CardColorContext value={colors.cardOnSheet}>
      <View role="region" aria-label="Simulator" style={styles.panel}>
        <View style={styles.column}>
          <PanelHeader onClose={onClose} />
          <ScrollView
            ref={scrollRef}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
          >
            <PlaybackControl />
            <BedroomCard />
            <TimelineCard />
            {!hasTwoColumns && sectionPicker}
            {!hasTwoColumns && <Section />}
            <ActivityCard />
          </ScrollView>
          {!hasTwoColumns && <NoticeBanner />}
        </View>
        {hasTwoColumns && (
          <View style={[styles.column, styles.controlColumn]}>
            <View style={styles.picker}>{sectionPicker}</View>
            <ScrollView
              key={sectionName}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.content}
            >
              <Section />
            </ScrollView>
            <NoticeBanner />
          </View>
        )}
      </View>
    </CardColorContext>
  );
}

function PanelHeader({ onClose }: Pick<SimulatorPanelProps, 'onClose'>): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="sheetTitle" role="heading">
          Simulator
        </Text>
        <Text variant="note">
          The real app, with a simulated iPhone, watch, sleeper and bedroom around it.
        </Text>
      </View>
      {onClose && <IconButton icon={X} label="Close simulator" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', backgroundColor: colors.sheet },
  column: { flex: 1 },
  controlColumn: { borderLeftWidth: 1, borderColor: colors.separator },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: layout.screenMargin,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1, gap: spacing.xxs },
  picker: { padding: layout.screenMargin, paddingBottom: spacing.xs },
  content: {
    flexGrow: 1,
    gap: layout.gridGap,
    padding: layout.screenMargin,
    paddingTop: spacing.xs,
  },
});
