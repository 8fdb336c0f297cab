import { useTranslation } from 'react-i18next';

import { Button, FooterActions, Notice } from '../../components';
import { listOmissions } from '../../domain/inspections/signing';
import { useConfirmLowerMeters } from '../../features/inspections/meters/useConfirmLowerMeters';
import { OverviewCard, OverviewProgress } from '../../features/inspections/OverviewCard';
import { ReportScreen } from '../../features/inspections/report/ReportScreen';
import { BlockerList } from '../../features/inspections/signing/BlockerList';
import { useDraftContent } from '../../features/inspections/signing/useDraftContent';
import { withDraft } from '../../features/inspections/withDraft';

function InspectionSummary({ inspection, navigation, route }) {
  const { t } = useTranslation('inspections');
  const { content, blockers } = useDraftContent(inspection);
  const confirmLowerMeters = useConfirmLowerMeters(inspection);
  const { isReadOnly } = route.params;
  const inspectionId = inspection.id;
  const isBlocked = blockers.length > 0;
  const isSigning = inspection.signatures.length > 0;

  const openMeters = () => navigation.navigate('InspectionMeters', { inspectionId });

  function openOmission(code) {
    if (code === 'forwardingAddress') {
      navigation.popTo('InspectionEditor', { inspectionId, showsDetails: true });
    } else {
      openMeters();
    }
  }

  async function openSignatures() {
    if (isSigning || (await confirmLowerMeters())) {
      navigation.navigate('InspectionSignature', { inspectionId });
    } else {
      openMeters();
    }
  }

  const footer = isReadOnly ? (
    <Button label={t('summary.backToSignature')} onPress={() => navigation.goBack()} />
  ) : (
    <FooterActions hint={isBlocked ? t('summary.blocked', { count: blockers.length }) : undefined}>
      <Button icon="draw" label={t('summary.sign')} disabled={isBlocked} onPress={openSignatures} />
    </FooterActions>
  );

  return (
    <ReportScreen title={t('summary.title')} content={content} footer={footer}>
      <OverviewCard inspection={inspection}>
        <OverviewProgress inspection={inspection} />
      </OverviewCard>
      {isBlocked && <BlockerList inspection={inspection} blockers={blockers} />}
      {!isReadOnly &&
        !isSigning &&
        listOmissions(content).map((code) => (
          <Notice
            key={code}
            tone="neutral"
            icon="information-outline"
            title={t(`summary.omissions.${code}`)}
            onPress={() => openOmission(code)}
          />
        ))}
    </ReportScreen>
  );
}

export const InspectionSummaryScreen = withDraft(InspectionSummary);
