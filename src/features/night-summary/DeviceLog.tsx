import Lamp from 'lucide-react-native/icons/lamp';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DeviceLogRow } from './DeviceLogRow';
import { selectLogPreview } from './log-preview';
import type { SectionProps } from './section-props';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';

export function DeviceLog({ summary, formatter }: Omit<SectionProps, 'axis'>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { night, logEntries } = summary;
  if (logEntries.length === 0 && night.state !== 'complete') return null;

  const previewEntries = selectLogPreview(logEntries);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${logEntries.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View>
      <SectionHeader
        title="Device log"
        action={previewEntries.length < logEntries.length ? toggleAction : undefined}
      />
      {logEntries.length === 0 && (
        <ListRow
          title="No recipes ran"
          subtitle={
            night.isStarted
              ? 'What they do to your lights, thermostat and fan appears here.'
              : 'Recipes run after you tap Start night.'
          }
          leading={<IconTile icon={Lamp} />}
        />
      )}
      <View role="list">
        {(isExpanded ? logEntries : previewEntries).map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Separator />}
            <DeviceLogRow entry={entry} formatter={formatter} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
