import { calculateTotalCents } from '../../domain/rentPeriods';
import { buildUpdateOperation, enqueueOperations, upsertRecord } from '../../sync';
import { buildVoidChanges } from '../documents';
import { buildEnsurePeriodOperations } from '../leases/periodSelectors';
import { selectPeriodSubject } from './selectors';

/** Replaces the adjustments of `period`. `voidDocumentIds` are those the landlord agreed to void. */
export const saveAdjustments =
  ({ period, adjustments, voidDocumentIds }) =>
  (dispatch, getState, { adapters: { clock } }) =>
    dispatch(
      enqueueOperations((state) => {
        const { id } = period;
        const totalCents = calculateTotalCents(period, adjustments);
        const operation = {
          ...buildUpdateOperation('rentPeriods', id, { adjustments, voidDocumentIds }),
          inputIds: [id],
          changes: [
            upsertRecord('rentPeriods', { id, adjustments, totalCents }),
            ...buildVoidChanges(state, voidDocumentIds, clock.now()),
          ],
        };
        return {
          subject: selectPeriodSubject(state, period),
          operations: [...buildEnsurePeriodOperations(state, period), operation],
        };
      }),
    );
