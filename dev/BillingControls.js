import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, FieldFrame, FilterPill, Notice } from '../src/components';
import { useAdapters } from '../src/hooks/useAdapters';
import { selectLandlordId, synchronize } from '../src/sync';

const STATUSES = [
  { label: 'Trial', plan: 'trial', trialDaysLeft: 14 },
  { label: 'Trial ending', plan: 'trial', trialDaysLeft: 2 },
  { label: 'Trial ended', plan: 'none', trialDaysLeft: 0 },
  { label: 'Monthly', plan: 'monthly', trialDaysLeft: 0 },
  { label: 'Yearly', plan: 'yearly', trialDaysLeft: 0 },
];
const OUTCOMES = ['purchased', 'cancelled', 'failed', 'pending', 'unavailable'];

const simulateStatus =
  ({ plan, trialDaysLeft }) =>
  async (dispatch, getState, { adapters: { billing }, api }) => {
    await api.put('/dev/subscription', { trialDaysLeft });
    await billing.simulation.setStatus(plan, selectLandlordId(getState()));
    await dispatch(synchronize());
  };

function ControlGroup({ label, children }) {
  return (
    <FieldFrame label={label}>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </FieldFrame>
  );
}

/** The dev menu's section for the fake store and the signed-in account's subscription. */
export function BillingControls() {
  const dispatch = useDispatch();
  const { simulation } = useAdapters().billing;
  const [account, setAccount] = useState(null);
  const [error, setError] = useState(null);
  const purchase = account?.purchase;

  useEffect(() => {
    simulation.getAccount().then(setAccount, setError);
  }, [simulation]);

  function applyChange(changePromise) {
    setError(null);
    changePromise.then(simulation.getAccount).then(setAccount, setError);
  }

  const renderButton = (label, makeChange) => (
    <Button
      key={label}
      variant="tint"
      size="small"
      label={label}
      onPress={() => applyChange(makeChange())}
    />
  );

  return (
    <View className="gap-4">
      <ControlGroup label="Set the subscription">
        {STATUSES.map((status) =>
          renderButton(status.label, () => dispatch(simulateStatus(status))),
        )}
      </ControlGroup>
      <ControlGroup label="Outcome of the next purchase">
        {OUTCOMES.map((outcome) => (
          <FilterPill
            key={outcome}
            label={outcome}
            chevron={false}
            selected={outcome === account?.outcome}
            onPress={() => applyChange(simulation.setOutcome(outcome))}
          />
        ))}
      </ControlGroup>
      {purchase && (
        <ControlGroup label={`The store’s ${purchase.plan} purchase`}>
          {purchase.isPending &&
            renderButton('Approve payment', () => simulation.updatePurchase({ isPending: false }))}
          {renderButton(purchase.willRenew ? 'Cancel renewal' : 'Resume renewal', () =>
            simulation.updatePurchase({ willRenew: !purchase.willRenew }),
          )}
        </ControlGroup>
      )}
      {error && <Notice tone="late" message={error.message} />}
    </View>
  );
}
