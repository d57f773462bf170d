import type { ReactNode } from 'react';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export default function Route(): ReactNode {
  return (
    <Screen>
      <TabHeader title="History" />
    </Screen>
  );
}
