import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorCode, NETWORK_UNREACHABLE } from '../../api/ApiError';
import { Button, FormCard, Notice, Screen, ScreenIntro, Text } from '../../components';
import { CODE_LENGTH, CodeInput } from '../../features/auth/CodeInput';
import { ResendCodeButton } from '../../features/auth/ResendCodeButton';
import { verifySignInCode } from '../../features/session';
import { getErrorMessage } from '../../i18n/errorMessages';

const CODE_ERRORS = ['invalid_code', 'incomplete_code'];

export function CodeSignInScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [errorCode, setErrorCode] = useState(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [wasResent, setWasResent] = useState(false);

  function replaceCode(nextCode) {
    setCode(nextCode);
    setErrorCode(null);
    setWasResent(false);
  }

  // On success the navigator replaces this screen.
  async function verifyCode(enteredCode) {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorCode('incomplete_code');
      return;
    }
    setErrorCode(null);
    setIsVerifying(true);
    try {
      await dispatch(verifySignInCode({ email, code: enteredCode }));
    } catch (error) {
      setErrorCode(getErrorCode(error));
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode) {
    if (isVerifying || nextCode === code) return;
    replaceCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  const errorMessage = errorCode && getErrorMessage(errorCode, 'auth');
  const isCodeError = CODE_ERRORS.includes(errorCode);
  const canRetry = errorCode === NETWORK_UNREACHABLE && code.length === CODE_LENGTH;
  return (
    <Screen
      title={t('signIn')}
      footer={
        <Button
          label={canRetry ? t('common:actions.retry') : t('code.submit')}
          icon={canRetry ? 'refresh' : undefined}
          loading={isVerifying}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <ScreenIntro title={t('code.title')} message={t('code.message', { email })} />
      <FormCard>
        <CodeInput
          label={t('code.label')}
          value={code}
          error={isCodeError ? errorMessage : undefined}
          onChange={changeCode}
        />
      </FormCard>
      {errorCode && !isCodeError && <Notice tone="late" message={errorMessage} />}
      {wasResent && <Notice tone="paid" message={t('code.resent')} />}
      <ResendCodeButton
        email={email}
        onSent={() => {
          replaceCode('');
          setWasResent(true);
        }}
        onError={(error) => setErrorCode(getErrorCode(error))}
      />
      <Text variant="secondary" className="px-6 text-center">
        {t('code.spamHint')}
      </Text>
    </Screen>
  );
}
