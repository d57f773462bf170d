import type { ReactNode } from 'react';

import { Sheet } from '../ui/Sheet';

export default function Route(): ReactNode {
  return <Sheet title="Readiness" />;
}
