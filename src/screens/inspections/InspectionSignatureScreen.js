import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice, Screen, showErrorSnackbar, SkeletonList } from '../../components';
import { listSigners } from '../../domain/inspections/signing';
import { BlockerList } from '../../features/inspections/BlockerList';
import { SignerSteps } from '../../features/inspections/SignerSteps';
import { SignerTurn } from '../../features/inspections/SignerTurn';
import { signInspection } from '../../features/inspections/signingThunks';
import { useContentHash, useDraftContent } from '../../features/inspections/useDraftContent';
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
  const hasStaleSignatures = inspection.signatures.some(
    (signature) => signature.contentHash !== contentHash,
  );
  const isLast = remainingSigners.length === 1;

  async function saveSignature(drawing) {
    const inspectionId = inspection.id;
    const isSaved = await dispatch(signInspection({ inspectionId, content, signer, ...drawing }));
    if (!isSaved) {
      showErrorSnackbar('content_changed', 'inspections');
      return;
    }
    haptics.playSuccess();
    if (isLast) navigation.popTo('InspectionEditor', { inspectionId });
  }

  return (
    <SignerTurn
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
          {hasStaleSignatures && (
            <Notice
              tone="partial"
              icon="alert-circle-outline"
              title={t('errors.content_changed')}
            />
          )}
        </>
      }
      onSign={saveSignature}
    />
  );
}

export const InspectionSignatureScreen = withDraft(InspectionSignature);
