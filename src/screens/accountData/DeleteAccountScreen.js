import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  Card,
  Checkbox,
  FooterActions,
  IconDisc,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  showSnackbar,
  useConfirm,
} from '../../components';
import { deleteAccount } from '../../features/accountData/deleteAccount';
import { RequestErrorNotice } from '../../features/accountData/RequestErrorNotice';
import { useSubscriptionSummary } from '../../features/subscription/useSubscriptionSummary';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsOnline, selectLandlord } from '../../sync';

const CONSEQUENCE_ICONS = {
  data: 'trash-can-outline',
  sending: 'email-off-outline',
  access: 'account-off-outline',
};

function ConsequenceList() {
  const { t } = useTranslation('accountData');
  return (
    <RowGroup>
      {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
        <Row
          key={name}
          leading={<IconDisc icon={icon} tone="late" />}
          title={t(`deletion.consequences.${name}.title`)}
          subtitle={t(`deletion.consequences.${name}.message`)}
        />
      ))}
    </RowGroup>
  );
}

function StoreReminder({ onManage }) {
  const { t } = useTranslation('accountData');
  if (useSubscriptionSummary()?.state !== 'renewing') {
    return (
      <Notice tone="neutral" icon="credit-card-outline" message={t('deletion.store.withoutPlan')} />
    );
  }
  return (
    <Notice
      tone="partial"
      icon="credit-card-outline"
      title={t('deletion.store.title')}
      message={t('deletion.store.withPlan')}
      onPress={onManage}
    />
  );
}

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('accountData');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const email = useSelector((state) => selectLandlord(state)?.signInEmail);
  const isOnline = useSelector(selectIsOnline);
  const [isUnderstood, setIsUnderstood] = useState(false);

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteAccount());
    showSnackbar({ tone: 'success', title: t('deletion.done') });
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message', { email }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  const blocker = (!isOnline && 'offline') || (!isUnderstood && 'unchecked');
  return (
    <Screen
      overlap
      title={t('deletion.title')}
      footer={
        <>
          {deletion.error && <RequestErrorNotice error={deletion.error} />}
          <FooterActions hint={blocker && t(`deletion.blockers.${blocker}`)}>
            <Button
              variant="danger"
              label={t('deletion.submit')}
              disabled={Boolean(blocker)}
              loading={deletion.isRunning}
              onPress={confirmDeletion}
            />
          </FooterActions>
        </>
      }
    >
      <RowGroup raised>
        <Row
          chevron
          icon="folder-zip-outline"
          title={t('deletion.export.title')}
          subtitle={t('deletion.export.message')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <SectionHeader title={t('deletion.consequences.title')} />
      <ConsequenceList />
      <StoreReminder onManage={() => navigation.navigate('Subscription')} />
      <Card padded={false} className="px-4">
        <Checkbox
          label={t('deletion.understood')}
          checked={isUnderstood}
          onChange={setIsUnderstood}
        />
      </Card>
    </Screen>
  );
}
