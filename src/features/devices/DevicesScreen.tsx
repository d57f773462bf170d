import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DeviceList } from './DeviceList';
import { HomePicker } from './HomePicker';
import { useAccessNotice } from '../../state/use-access-notice';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { Artwork } from '../../ui/Artwork';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { NoticeCard } from '../../ui/NoticeCard';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';

const LOAD_FAILURE_TITLE = 'Your home isn’t responding';

export function DevicesScreen(): ReactNode {
  const { deviceRegistry } = useServices();
  const accessNotice = useAccessNotice('home');
  const access = useStore(deviceRegistry.store, (state) => state.access);
  const status = useStore(deviceRegistry.store, (state) => state.status);
  const devices = useStore(deviceRegistry.store, (state) => state.devices);
  const runAction = useRunAction();
  const retryLoad = (): Promise<boolean> =>
    runAction('home_load_failed', deviceRegistry.refreshDevices);

  if (access === 'denied') {
    return (
      <Screen>
        <TabHeader title="Devices" />
        <View style={styles.denied}>
          <Artwork name="empty-devices" fit="contain" style={styles.artwork} />
          <AccessNotice {...accessNotice} />
        </View>
      </Screen>
    );
  }

  const header = (
    <>
      <TabHeader title="Devices" />
      <HomePicker />
      {status === 'failed' && devices.length > 0 && (
        <NoticeCard
          title={LOAD_FAILURE_TITLE}
          message="This list may be out of date."
          actions={[{ label: 'Try again', onPress: retryLoad }]}
          style={styles.notice}
        />
      )}
    </>
  );
  if (devices.length > 0)
    return <DeviceList devices={devices} header={header} isStale={status === 'failed'} />;

  return (
    <Screen>
      {header}
      {status === 'loading' && <LoadingState label="Looking for your devices" />}
      {status === 'failed' && (
        <ErrorState
          title={LOAD_FAILURE_TITLE}
          message="Check your Wi-Fi connection."
          onRetry={retryLoad}
        />
      )}
      {status === 'ready' && (
        <EmptyState
          artwork="empty-devices"
          title="No compatible devices found."
          message="Add them in the Home app."
        >
          <Button label="Check again" variant="secondary" onPress={accessNotice.onCheckAgain} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  denied: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.xxl },
  artwork: { height: 200 },
  notice: { marginTop: spacing.md },
});
