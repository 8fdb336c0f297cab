import { useState } from 'react';
import { useStore } from 'react-redux';

import { selectLease, selectMissingEarlierMonths } from '../leaseSelectors';
import { EarlierMonthsSheet } from '../sheets/EarlierMonthsSheet';

/**
 * offerEarlierMonths(leaseId) resolves once the landlord has answered, or at once when the lease has
 * no earlier month. The caller renders earlierMonthsSheet.
 */
export function useEarlierMonthsOffer() {
  const store = useStore();
  const [offer, setOffer] = useState(null);

  async function offerEarlierMonths(leaseId) {
    if (selectMissingEarlierMonths(store.getState(), leaseId).length === 0) return;
    const lease = selectLease(store.getState(), leaseId);
    await new Promise((resolve) => setOffer({ lease, resolve }));
    setOffer(null);
  }

  return {
    offerEarlierMonths,
    earlierMonthsSheet: offer && (
      <EarlierMonthsSheet lease={offer.lease} isOffer onClosed={offer.resolve} />
    ),
  };
}
