import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Shows why a request failed, and the way back in if the session has expired. */
export function RequestErrorNotice({ error }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const signInAction = {
    label: t('signInAgain'),
    onPress: () => navigation.navigate('EmailSignIn'),
  };
  return (
    <Notice
      tone="late"
      message={getErrorMessage(error, 'accountData')}
      actions={error.code === 'unauthorized' ? [signInAction] : []}
    />
  );
}
