import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';

import { DateRow } from '@/components/forms/DateTimeRows';
import { FormTextField } from '@/components/forms/FormTextField';
import { CardGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RateFormValues } from '@/domain/statements/rateForm';
import { useSheet } from '@/hooks/useSheet';
import { formatDate } from '@/utils/dateFormat';

import { CurrencySheet } from './CurrencySheet';

const UNIT_OPTIONS = [
  { value: 'hour', label: 'Per hour' },
  { value: 'visit', label: 'Per visit' },
] as const;

interface RateFieldsProps {
  isNewRate: boolean;
}

/** Edits the surrounding form of `RateFormValues`. */
export function RateFields({ isNewRate }: RateFieldsProps): ReactElement {
  const { openSheet } = useSheet();
  const { control } = useFormContext<RateFormValues>();
  const { defaultValues } = useFormState({ control });
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: fromDate, fieldState } = useController({ control, name: 'fromDate' });
  const { field: currency } = useController({
    control,
    name: 'currency',
    rules: { deps: ['amountText', 'fromDate'] },
  });
  const dateText = formatDate(fromDate.value, 'shortDayMonthYear');

  function chooseCurrency(): void {
    openSheet(<CurrencySheet selectedCurrency={currency.value} onSelect={currency.onChange} />);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="amountText"
        label="Amount"
        inputMode="decimal"
        autoFocus={!defaultValues?.amountText}
      />
      <SegmentedControl
        label="Charged"
        options={UNIT_OPTIONS}
        value={unit.value}
        onChange={unit.onChange}
      />
      <Section title="Details" errorMessage={fieldState.error?.message}>
        <CardGroup>
          <Row icon="payments" title="Currency" value={currency.value} onPress={chooseCurrency} />
          <DateRow title="From" value={fromDate.value} onChange={fromDate.onChange} />
        </CardGroup>
      </Section>
      <Notice
        message={
          isNewRate
            ? `Visits before ${dateText} stay as they are.`
            : `This applies to visits from ${dateText}, past ones too. To change the price from now on, add a new rate instead.`
        }
      />
    </>
  );
}
