import type { ReactNode } from 'react';

import { Screen } from '../ui/Screen';
import { Toolbar } from '../ui/Toolbar';

export default function Route(): ReactNode {
  return <Screen toolbar={<Toolbar title="Ringing" />} />;
}
