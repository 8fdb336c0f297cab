import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountField,
  Button,
  Checkbox,
  IconButton,
  RowGroup,
  SectionHeader,
  Text,
  TextField,
  useField,
} from '../../components';
import { MAX_DEDUCTION_COUNT } from '../../domain/deposit';
import { parseAmountCents } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { NEW_CUSTOM_LINE } from './deductionLines';

function RentLine({ name, line, isLimitReached }) {
  const { t } = useTranslation('deposit');
  const { formatCents, formatMonth } = useFormatters();
  const { value: isSelected, onChange } = useField(`${name}.isSelected`);
  const amount = formatCents(parseAmountCents(line.amountCents));
  const selectedKey = line.isLocked ? 'form.rentLocked' : 'form.rentSelected';
  return (
    <Checkbox
      label={t('form.unpaidRent', { month: formatMonth(line.month) })}
      description={isSelected ? t(selectedKey, { amount }) : amount}
      checked={isSelected}
      disabled={line.isLocked || (isLimitReached && !isSelected)}
      onChange={onChange}
    />
  );
}

function describeChange(item, t) {
  const [before, after] =
    item.condition === item.entryCondition
      ? [item.entryQuantity, item.quantity]
      : [item.entryCondition, item.condition].map((name) => t(`inspections:conditions.${name}`));
  return joinDetails([item.hasEntry && `${before} → ${after}`, item.comment]);
}

function ReportLine({ name, line, isLimitReached }) {
  const { t } = useTranslation('deposit');
  const { value: isSelected, onChange } = useField(`${name}.isSelected`);
  return (
    <View>
      <Checkbox
        label={line.label}
        description={line.item && describeChange(line.item, t)}
        checked={isSelected}
        disabled={isLimitReached && !isSelected}
        onChange={onChange}
      />
      {isSelected && (
        <AmountField
          name={`${name}.amountCents`}
          label={t('form.amount')}
          className="mb-3.5 ml-[38px]"
        />
      )}
    </View>
  );
}

function CustomLine({ name, onRemove }) {
  const { t } = useTranslation('deposit');
  return (
    <View className="gap-3.5 py-3.5">
      <TextField
        name={`${name}.label`}
        label={t('form.reason')}
        placeholder={t('form.reasonPlaceholder')}
        nextField={`${name}.amountCents`}
      />
      <View className="flex-row items-start gap-1">
        <AmountField name={`${name}.amountCents`} label={t('form.amount')} className="flex-1" />
        <IconButton
          icon="trash-can-outline"
          label={t('form.removeDeduction')}
          className="-mr-2 mt-7"
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const COMPONENTS_BY_SOURCE = { rent: RentLine, report: ReportLine, custom: CustomLine };

export function DeductionFields() {
  const { t } = useTranslation('deposit');
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const selectedCount = useWatch({ name: 'lines' }).filter((line) => line.isSelected).length;
  const isLimitReached = selectedCount >= MAX_DEDUCTION_COUNT;

  return (
    <>
      <SectionHeader title={t('form.deductions')} />
      <RowGroup>
        <Text variant="secondary" className="py-3.5">
          {t(isLimitReached ? 'form.limitReached' : 'form.normalWear')}
        </Text>
        {fields.map((line, index) => {
          const Line = COMPONENTS_BY_SOURCE[line.source];
          return (
            <Line
              key={line.id}
              name={`lines.${index}`}
              line={line}
              isLimitReached={isLimitReached}
              onRemove={() => remove(index)}
            />
          );
        })}
        <Button
          variant="text"
          icon="plus"
          label={t('form.addDeduction')}
          disabled={isLimitReached}
          onPress={() => append(NEW_CUSTOM_LINE)}
        />
      </RowGroup>
    </>
  );
}
