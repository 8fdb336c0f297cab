import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MissingRecordScreen } from '../../components';
import { selectConflictCopyId } from '../../sync';
import { SignedReport } from './report/SignedReport';
import { isSigned, selectInspection } from './selectors';
import { useFocusedSelector } from './useFocusedSelector';

function DraftGuard({ inspectionId, DraftScreen, screenProps }) {
  const { t } = useTranslation('inspections');
  const inspection = useFocusedSelector((state) => selectInspection(state, inspectionId));
  const copyId = useSelector((state) => selectConflictCopyId(state, inspectionId));
  const [copyIdAtOpening] = useState(copyId);

  // A conflict that occurs while the screen is open moves the user's work to the second draft.
  if (copyId !== copyIdAtOpening) {
    return (
      <DraftGuard
        key={copyId}
        inspectionId={copyId}
        DraftScreen={DraftScreen}
        screenProps={screenProps}
      />
    );
  }
  if (!inspection) return <MissingRecordScreen title={t('tab.title')} />;
  if (isSigned(inspection)) return <SignedReport inspection={inspection} />;
  return <DraftScreen {...screenProps} inspection={inspection} />;
}

/**
 * Gives a screen the draft of its route as `inspection`. Another phone can sign or delete that
 * draft at any time, so the locked report or the missing-record screen can replace the screen.
 */
export function withDraft(DraftScreen) {
  return function DraftRoute(props) {
    const { inspectionId } = props.route.params;
    return (
      <DraftGuard
        key={inspectionId}
        inspectionId={inspectionId}
        DraftScreen={DraftScreen}
        screenProps={props}
      />
    );
  };
}
