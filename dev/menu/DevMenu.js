import { useState } from 'react';
import { Linking, Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BottomSheet, Button, FieldRow, Notice, SwitchRow } from '../../src/components';
import { selectSessionStatus } from '../../src/features/session';
import { useAdapters } from '../../src/hooks/useAdapters';
import { BillingControls } from '../BillingControls';
import { ClockControls } from './ClockControls';
import { runJobs, setClocks, setOffline, setPushEnabled } from './devThunks';
import { SinkAddresses } from './SinkAddresses';

function DevControls() {
  const dispatch = useDispatch();
  const { config, devSettings } = useAdapters();
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // The settings and the clock are read again at the render that ends each command.
  const { isOffline = false, isPushDisabled = false } = devSettings.get();

  async function runCommand(thunk) {
    setIsRunning(true);
    setError(null);
    await dispatch(thunk).catch(setError);
    setIsRunning(false);
  }

  return (
    <>
      {error && <Notice tone="late" message={error.message} />}
      <ClockControls disabled={isRunning} onChange={(now) => runCommand(setClocks(now))} />
      <FieldRow>
        <Button
          size="small"
          icon="play"
          label="Run the jobs"
          loading={isRunning}
          onPress={() => runCommand(runJobs())}
        />
        <Button
          variant="secondary"
          size="small"
          icon="inbox-outline"
          label="Captured emails"
          onPress={() => Linking.openURL(`${config.apiUrl}/dev/inbox`)}
        />
      </FieldRow>
      <View>
        <SwitchRow
          label="Offline"
          description="Writes wait in the queue"
          value={isOffline}
          onChange={(value) => runCommand(setOffline(value))}
        />
        {isSignedIn && (
          <SwitchRow
            label="Remote push"
            description="When off, the phone schedules its reminders"
            value={!isPushDisabled}
            onChange={(value) => runCommand(setPushEnabled(value))}
          />
        )}
      </View>
      <SinkAddresses />
      {isSignedIn && <BillingControls />}
    </>
  );
}

/** A handle in the screen's left gutter, where no control is, and the sheet that it opens. */
export function DevMenu() {
  const { devSettings } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  if (devSettings.get().isDevMenuHidden) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-1/2 h-20 w-4 justify-center active:opacity-50"
      >
        <View className="h-14 w-2 rounded-r-full bg-muted" />
      </Pressable>
      <BottomSheet visible={isOpen} title="Dev menu" onClose={() => setIsOpen(false)}>
        <DevControls />
      </BottomSheet>
    </>
  );
}
