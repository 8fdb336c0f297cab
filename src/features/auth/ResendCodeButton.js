import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode } from '../session';

const RESEND_DELAY_SECONDS = 30;

/** Reads the clock at each tick, because timers pause while the user is in their mail app. */
function useCountdown(durationSeconds) {
  const { clock } = useAdapters();
  const [startMs, setStartMs] = useState(() => clock.now().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(Math.floor((nowMs - startMs) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setNowMs(clock.now().getTime()), 1000);
    return () => clearInterval(intervalId);
  }, [clock, isRunning, startMs]);

  return { remainingSeconds, restartCountdown: () => setStartMs(clock.now().getTime()) };
}

export function ResendCodeButton({ email, onSent, onError }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const resending = useAsyncAction(async () => {
    try {
      await dispatch(requestSignInCode(email));
      restartCountdown();
      onSent();
    } catch (error) {
      onError(error);
    }
  });

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="text"
      size="small"
      label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      disabled={isWaiting}
      loading={resending.isRunning}
      onPress={resending.run}
    />
  );
}
