import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';

import { Notice, Row, RowGroup, showErrorSnackbar, showSnackbar, Text } from '../../components';
import { confirmTenantEmail } from './tenantThunks';

/** "+33 (0)6 12" is dialled without the bracketed trunk prefix. */
function buildPhoneUrl(phone) {
  return `tel:${phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

function SuspectEmailNotice({ tenant, onEdit }) {
  const { t } = useTranslation('tenants');
  const dispatch = useDispatch();

  async function confirmEmail() {
    try {
      await dispatch(confirmTenantEmail(tenant.id));
      showSnackbar({ title: t('suspectEmail.confirmed') });
    } catch (error) {
      showErrorSnackbar(error);
    }
  }

  return (
    <Notice
      tone="late"
      icon="email-alert-outline"
      title={t('suspectEmail.title')}
      message={t('suspectEmail.message', { email: tenant.email })}
      actions={[
        { label: t('suspectEmail.fix'), onPress: onEdit },
        { label: t('suspectEmail.confirm'), onPress: confirmEmail },
      ]}
    />
  );
}

export function TenantContacts({ tenant }) {
  const { t } = useTranslation('tenants');
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('TenantForm', { tenantId: tenant.id });
  const openUrl = (url) =>
    Linking.openURL(url).catch(() => showSnackbar({ tone: 'error', title: t('contact.noApp') }));

  const phoneRow = tenant.phone
    ? {
        title: t('contact.call'),
        subtitle: tenant.phone,
        onPress: () => openUrl(buildPhoneUrl(tenant.phone)),
      }
    : { title: t('contact.addPhone'), onPress: openForm };
  const emailRow = tenant.email
    ? {
        title: t('contact.write'),
        subtitle: (
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {tenant.email}
          </Text>
        ),
        onPress: () => openUrl(`mailto:${tenant.email}`),
      }
    : { title: t('contact.addEmail'), subtitle: t('contact.addEmailHint'), onPress: openForm };
  return (
    <>
      {tenant.emailSuspect && <SuspectEmailNotice tenant={tenant} onEdit={openForm} />}
      <RowGroup>
        <Row icon="phone-outline" chevron {...phoneRow} />
        <Row icon="email-outline" chevron {...emailRow} />
      </RowGroup>
    </>
  );
}
