import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Notice } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import { selectServerConfig } from '../session';
import { signInWithGoogle } from './googleSignIn';

export function GoogleSignInButton() {
  const { t } = useTranslation('google');
  const dispatch = useDispatch();
  const serverConfig = useSelector(selectServerConfig);
  const signIn = useAsyncAction(() => dispatch(signInWithGoogle()));

  // It shows while the configuration is unknown, so that Welcome does not shift when that arrives.
  if (serverConfig?.googleSignInEnabled === false) return null;
  return (
    <>
      {signIn.error && <Notice tone="late" message={getErrorMessage(signIn.error, 'google')} />}
      <Button
        variant="secondary"
        icon="google"
        label={t('continue')}
        loading={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}
