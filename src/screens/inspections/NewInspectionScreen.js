import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Button,
  DateInput,
  EmptyState,
  FooterActions,
  FormCard,
  OptionSheet,
  PickerInput,
  Screen,
} from '../../components';
import { summarizeTenantNames } from '../../domain/tenants';
import { joinDetails } from '../../domain/text';
import { EarlierReports } from '../../features/inspections/creation/EarlierReports';
import { KindChoice } from '../../features/inspections/creation/KindChoice';
import { selectLeaseChoices, selectSignedEntry } from '../../features/inspections/selectors';
import { useSheet } from '../../features/inspections/useSheet';
import { useStartInspection } from '../../features/inspections/useStartInspection';
import { LoadFallback } from '../../features/records/LoadFallback';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { selectLoadState } from '../../sync';

export function NewInspectionScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('inspections');
  const { formatDate } = useFormatters();
  const today = useToday();
  const leaseSheet = useSheet();
  const isLoaded = useSelector(selectLoadState) === 'ready';
  const choices = useSelector((state) => selectLeaseChoices(state, params.propertyId));
  const [chosenLeaseId, setChosenLeaseId] = useState(params.leaseId);
  const [chosenKind, setChosenKind] = useState(null);
  const [date, setDate] = useState(today);
  const [copiesLastReport, setCopiesLastReport] = useState(true);

  const choice =
    choices.length === 1 ? choices[0] : choices.find(({ lease }) => lease.id === chosenLeaseId);
  const leaseId = choice?.lease.id;
  const entry = useSelector((state) => leaseId && selectSignedEntry(state, leaseId));
  const kind = chosenKind ?? (entry ? 'exit' : 'entry');
  const openEditor = (inspectionId) => navigation.replace('InspectionEditor', { inspectionId });
  const startInspection = useStartInspection(openEditor);

  if (!isLoaded) {
    return (
      <Screen title={t('new.title')}>
        <LoadFallback />
      </Screen>
    );
  }
  if (choices.length === 0) {
    return (
      <Screen title={t('new.title')}>
        <EmptyState
          illustration="property"
          title={t('new.noLeaseTitle')}
          message={t('new.noLeaseMessage')}
          actionLabel={t('new.addLease')}
          onAction={() => navigation.navigate('LeaseForm', { propertyId: params.propertyId })}
        />
      </Screen>
    );
  }

  const hintKey =
    (!choice && 'new.leaseRequired') || (kind === 'exit' && !entry && 'new.entryRequired');

  return (
    <Screen
      title={t('new.title')}
      footer={
        <FooterActions hint={hintKey ? t(hintKey) : undefined}>
          <Button
            label={t('new.start')}
            disabled={Boolean(hintKey)}
            onPress={() => startInspection({ leaseId, kind, date, copiesLastReport })}
          />
        </FooterActions>
      }
    >
      <FormCard>
        <PickerInput
          label={t('new.lease')}
          placeholder={t('new.leasePlaceholder')}
          text={
            choice && joinDetails([choice.property.label, summarizeTenantNames(choice.tenants)])
          }
          onPress={() => leaseSheet.open()}
        />
        <DateInput label={t('details.date')} value={date} onChange={setDate} />
      </FormCard>
      <KindChoice value={kind} onChange={setChosenKind} />
      {choice && (
        <EarlierReports
          leaseId={leaseId}
          kind={kind}
          copiesLastReport={copiesLastReport}
          onCopiesLastReportChange={setCopiesLastReport}
          onOpen={openEditor}
          onRecordPaper={() =>
            startInspection({
              leaseId,
              kind: 'entry',
              format: 'paper',
              date: choice.lease.startDate,
            })
          }
        />
      )}
      <OptionSheet
        visible={leaseSheet.visible}
        title={t('new.lease')}
        value={leaseId}
        options={choices.map(({ lease, property, tenants }) => ({
          value: lease.id,
          label: property.label,
          description: joinDetails([
            summarizeTenantNames(tenants),
            t('new.leaseStart', { date: formatDate(lease.startDate, 'medium') }),
          ]),
        }))}
        onSelect={setChosenLeaseId}
        onClose={leaseSheet.close}
      />
    </Screen>
  );
}
