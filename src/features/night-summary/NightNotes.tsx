import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SectionProps } from './section-props';
import { describeFiring } from '../../domain/alarm/alarm-firing';
import { formatShortDuration } from '../../domain/format/duration-format';
import { formatPercent } from '../../domain/format/text-format';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

/** When and why the alarm rang, and how the live estimate compared with the watch's stages. */
export function NightNotes({ summary, formatter }: Omit<SectionProps, 'axis'>): ReactNode {
  const { alarmFirings, agreement } = summary;
  const [firing] = alarmFirings;
  if (!firing && !agreement) return null;
  return (
    <Card style={styles.card}>
      {firing && (
        <ListRow
          title="Your alarm"
          subtitle={describeFiring(firing, formatter.formatTime(firing.at))}
          leading={<IconTile icon={AlarmClock} />}
        />
      )}
      {firing && agreement && <Separator />}
      {agreement && (
        <ListRow
          title={`Live estimate matched ${formatPercent(agreement.agreementPercent)}`}
          subtitle={`Compared with the stages that Apple recorded for the same ${formatShortDuration(agreement.comparedMin)}.`}
          leading={<IconTile icon={Activity} />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs, marginTop: -spacing.md },
});
