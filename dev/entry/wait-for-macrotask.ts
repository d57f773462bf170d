import { Platform } from 'react-native';

/** A browser delays nested timeouts by 4 ms, which would slow a simulated night to minutes. */
export function waitForMacrotask(): Promise<void> {
  if (Platform.OS !== 'web') return new Promise((resolve) => setTimeout(resolve, 0));
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
