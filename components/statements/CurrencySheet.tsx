import { type ReactElement, useState } from 'react';

import { ListSheet } from '@/components/sheets/ListSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { CURRENCY_NAMES } from '@/domain/statements/currencyNames';
import { useSheet } from '@/hooks/useSheet';
import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

interface CurrencySheetProps {
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

export function CurrencySheet({ selectedCurrency, onSelect }: CurrencySheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const codes = new Set([selectedCurrency, ...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]);
  const currencies = [...codes]
    .map((code) => ({ id: code, name: CURRENCY_NAMES[code] ?? code }))
    .filter(({ id, name }) => matchesQuery(normalizeSearchText(`${id} ${name}`)));

  return (
    <ListSheet
      title="Currency"
      items={currencies}
      header={<SearchField label="Search currencies" value={query} onChangeText={setQuery} />}
      footer={
        currencies.length === 0 ? (
          <EmptyState
            icon="search-off"
            title="No currency found"
            message="Try its name or its code, like EUR."
          />
        ) : null
      }
      renderItem={({ id, name }) => (
        <Card className="px-3.5">
          <Row
            title={name}
            value={id}
            role="radio"
            aria-checked={id === selectedCurrency}
            trailing={id === selectedCurrency ? <Icon name="check" tone="action" /> : null}
            onPress={() => closeSheet(() => onSelect(id))}
          />
        </Card>
      )}
    />
  );
}
