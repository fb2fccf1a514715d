import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { IntegerField } from '@/components/forms/IntegerField';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { type Birthday, LEAP_YEAR } from '@/types/birthday.types';
import { formatDate } from '@/utils/dateFormat';
import { createLocalDate } from '@/utils/localDate';

const MONTH_OPTIONS = range(1, 13).map((month) => {
  const date = createLocalDate(LEAP_YEAR, month, 1);
  return { month, shortName: formatDate(date, 'shortMonth'), name: formatDate(date, 'month') };
});

/** Whether `day` is valid depends on `month` and `year`. */
const REVALIDATE_DAY_RULES = { deps: 'day' } as const;

/** Edits `day`, `month` and `year` of the surrounding form. A date picker cannot omit the year. */
export function BirthDateFields(): ReactElement {
  const {
    field: { ref: dayRef, ...dayField },
    fieldState: dayState,
  } = useController<Birthday, 'day'>({ name: 'day' });
  const { field: monthField } = useController<Birthday, 'month'>({
    name: 'month',
    rules: REVALIDATE_DAY_RULES,
  });
  const {
    field: { ref: yearRef, ...yearField },
    fieldState: yearState,
  } = useController<Birthday, 'year'>({ name: 'year', rules: REVALIDATE_DAY_RULES });

  return (
    <>
      <Section title="Month">
        <View role="radiogroup" aria-label="Month" className="-mx-0.75 -my-1 flex-row flex-wrap">
          {MONTH_OPTIONS.map(({ month, shortName, name }) => (
            <View key={month} className="w-1/4 px-0.75">
              <Chip
                isStretched
                label={shortName}
                accessibilityLabel={name}
                isSelected={month === monthField.value}
                onPress={() => monthField.onChange(month)}
              />
            </View>
          ))}
        </View>
      </Section>
      <View className="flex-row items-start gap-2">
        <IntegerField
          ref={dayRef}
          label="Day"
          value={dayField.value}
          onChange={dayField.onChange}
          errorMessage={dayState.error?.message}
          className="flex-1"
        />
        <IntegerField
          ref={yearRef}
          label="Year"
          placeholder="Optional"
          value={yearField.value}
          onChange={yearField.onChange}
          errorMessage={yearState.error?.message}
          className="flex-1"
        />
      </View>
    </>
  );
}
