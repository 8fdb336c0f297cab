import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Screen, showErrorSnackbar, SkeletonList } from '../../components';
import { hasStaleSignatures, listSigners } from '../../domain/inspections/signing';
import { AllSignedScreen } from '../../features/inspections/signing/AllSignedScreen';
import { BlockerList } from '../../features/inspections/signing/BlockerList';
import { SignatureForm } from '../../features/inspections/signing/SignatureForm';
import { SignerSteps } from '../../features/inspections/signing/SignerSteps';
import { StaleSignaturesNotice } from '../../features/inspections/signing/StaleSignaturesNotice';
import {
  useContentHash,
  useDraftContent,
} from '../../features/inspections/signing/useDraftContent';
import { lockInspection, signInspection } from '../../features/inspections/signingThunks';
import { withDraft } from '../../features/inspections/withDraft';
import { useAdapters } from '../../hooks/useAdapters';
import { selectRecordsById } from '../../sync';

function InspectionSignature({ inspection, navigation }) {
  const { t } = useTranslation('inspections');
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const tenantsById = useSelector((state) => selectRecordsById(state, 'tenants'));
  const { content, blockers } = useDraftContent(inspection);
  const contentHash = useContentHash(content);
  const [chosenTenantId, setChosenTenantId] = useState(null);

  if (blockers.length > 0 || contentHash === null) {
    return (
      <Screen title={t('signature.title')}>
        {blockers.length > 0 ? (
          <BlockerList inspection={inspection} blockers={blockers} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </Screen>
    );
  }

  const signers = listSigners(content, inspection.signatures, contentHash);
  const remainingSigners = signers.filter((signer) => !signer.signature);
  const signer =
    remainingSigners.find(({ tenantId }) => tenantId === chosenTenantId) ?? remainingSigners[0];
  const isLast = remainingSigners.length <= 1;
  const inspectionId = inspection.id;

  async function commitSigning(thunk) {
    if (!(await dispatch(thunk))) {
      showErrorSnackbar('content_changed', 'inspections');
      return;
    }
    haptics.playSuccess();
    if (isLast) navigation.popTo('InspectionEditor', { inspectionId });
  }

  if (!signer)
    return <AllSignedScreen onLock={() => commitSigning(lockInspection(inspectionId))} />;

  return (
    <SignatureForm
      key={`${contentHash}:${signer.tenantId}`}
      inspection={inspection}
      signer={signer}
      greetingName={tenantsById[signer.tenantId]?.firstName || signer.name}
      isLast={isLast}
      steps={
        <>
          <SignerSteps
            signers={signers}
            currentSigner={signer}
            onSelect={({ tenantId }) => setChosenTenantId(tenantId)}
          />
          {hasStaleSignatures(inspection, contentHash) && <StaleSignaturesNotice />}
        </>
      }
      onSign={(drawing) =>
        commitSigning(signInspection({ inspectionId, content, signer, ...drawing }))
      }
    />
  );
}

export const InspectionSignatureScreen = withDraft(InspectionSignature);
