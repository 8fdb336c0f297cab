import { useTranslation } from 'react-i18next';

import { Avatar, IconDisc, RowGroup, Text } from '../../components';
import { getTenantInitials } from '../../domain/tenants';
import { useSubscriptionSummary } from '../subscription/useSubscriptionSummary';
import { LinkRow } from './LinkRow';

const AVATAR_SIZE = 52;

function getInitials(fullName) {
  const [firstName, ...otherNames] = fullName.split(/\s+/);
  return getTenantInitials({ firstName, lastName: otherNames.pop() ?? '' });
}

export function IdentityCard({ landlord: { fullName, signInEmail } }) {
  const { t } = useTranslation('account');
  const summary = useSubscriptionSummary();
  return (
    <>
      <RowGroup raised>
        <LinkRow
          routeName="ProfileForm"
          leading={
            fullName ? (
              <Avatar initials={getInitials(fullName)} size={AVATAR_SIZE} />
            ) : (
              <IconDisc icon="account-outline" size={AVATAR_SIZE} />
            )
          }
          title={fullName || t('settings.completeProfile')}
          subtitle={
            <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {signInEmail}
            </Text>
          }
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          routeName="Subscription"
          icon="crown-outline"
          title={t('subscription.title')}
          subtitle={`${summary.planName} · ${summary.detail}`}
        />
      </RowGroup>
    </>
  );
}
