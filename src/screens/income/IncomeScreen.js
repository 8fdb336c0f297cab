import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, Screen } from '../../components';
import { getYear } from '../../domain/dates';
import { CsvExportButton } from '../../features/income/CsvExportButton';
import {
  IncomeByMonth,
  IncomeByProperty,
  IncomeTotalsCard,
} from '../../features/income/IncomeBreakdown';
import { IncomeFilters } from '../../features/income/IncomeFilters';
import { IncomeSummaryCard } from '../../features/income/IncomeSummaryCard';
import { selectIncomeReport } from '../../features/income/selectors';
import { useToday } from '../../hooks/useToday';

export function IncomeScreen({ route }) {
  const { t } = useTranslation('income');
  const today = useToday();
  const initialYear = route.params?.year ?? getYear(today);
  const [filters, setFilters] = useState({ year: initialYear, basis: 'due', propertyId: null });
  const report = useSelector((state) => selectIncomeReport(state, filters));
  const { year, basis } = filters;
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  return (
    <Screen
      title={t('title')}
      overlap
      footer={report.entries.length > 0 && <CsvExportButton filters={filters} />}
    >
      <IncomeSummaryCard
        report={report}
        year={year}
        basis={basis}
        onYearChange={(selectedYear) => updateFilters({ year: selectedYear })}
      />
      <IncomeFilters filters={filters} onChange={updateFilters} />
      {report.monthsWithAmounts.length === 0 ? (
        <EmptyState
          illustration="documents"
          title={t('empty.title', { year })}
          message={t('empty.message')}
        />
      ) : (
        <>
          <IncomeTotalsCard totals={report.totals} basis={basis} />
          {report.properties.length > 1 && (
            <IncomeByProperty
              properties={report.properties}
              basis={basis}
              onSelect={(propertyId) => updateFilters({ propertyId })}
            />
          )}
          <IncomeByMonth months={report.monthsWithAmounts} basis={basis} />
        </>
      )}
    </Screen>
  );
}
