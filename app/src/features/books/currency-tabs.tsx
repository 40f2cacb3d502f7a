import type { CurrencyTotals } from '@philanthropy/core/books/endpoints';
import { useAtom } from 'jotai';
import { Fragment, type ReactNode } from 'react';
import { createStoredAtom } from '@/platform/stored-atoms';
import { EmptyState, type EmptyStateProps } from '@/ui/empty-state';
import { buildPlainOptions } from '@/ui/option';
import { Tabs } from '@/ui/tabs';

const currencyAtom = createStoredAtom('books-currency', '');

interface CurrencyTabsProps {
  currencies: readonly CurrencyTotals[];
  empty: EmptyStateProps;
  children: (totals: CurrencyTotals) => ReactNode;
}

/** Shows one currency at a time, since currencies are never added together. */
export function CurrencyTabs({ currencies, empty, children }: CurrencyTabsProps): ReactNode {
  const [currency, setCurrency] = useAtom(currencyAtom);
  const totals = currencies.find((item) => item.currency === currency) ?? currencies[0];
  if (!totals) return <EmptyState {...empty} />;

  const options = buildPlainOptions(currencies.map((item) => item.currency));
  return (
    <>
      {options.length > 1 && (
        <Tabs options={options} value={totals.currency} onChange={setCurrency} />
      )}
      <Fragment key={totals.currency}>{children(totals)}</Fragment>
    </>
  );
}
