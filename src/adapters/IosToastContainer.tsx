import type { PropsWithChildren, ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** The toast library's own overlay is modal, which hides the screen beneath it from VoiceOver. */
export function IosToastContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
