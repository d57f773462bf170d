import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { BrowserLayout } from './BrowserLayout';
import { IosLayout } from './IosLayout';
import { PhoneFrame } from './PhoneFrame';
import { SessionApp } from './SessionApp';
import { startSession } from './start-session';
import { FONT_SOURCES } from '../../src/ui/fonts';
import { SimulatorContext } from '../simulator/use-simulator';

const { session, simulator } = startSession();
const Layout = Platform.OS === 'web' ? BrowserLayout : IosLayout;

export function DevApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const app = <SessionApp session={session} />;
  if (!simulator) return <PhoneFrame>{app}</PhoneFrame>;
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <SimulatorContext value={simulator}>
      <Layout>{app}</Layout>
    </SimulatorContext>
  );
}
