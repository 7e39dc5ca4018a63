import FileText from 'lucide-react-native/icons/file-text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SearchableListScreen} from '../../components';
import {searchQuotes, searchWithCustomers} from '../../domain/office';
import type {Quote} from '../../domain/quotes';
import {useCollection} from '../../hooks';
import {NewQuoteSheet} from './NewQuoteSheet';
import {QUOTE_STATUSES} from './quoteDisplay';
import {QuoteRow} from './QuoteRow';

export function QuotesScreen() {
  const {t} = useTranslation();
  const quotes = useCollection('quotes');
  const customers = useCollection('customers');
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<Quote['status'] | null>(
    null,
  );
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  const matches = useMemo(
    () =>
      searchWithCustomers(searchQuotes, quotes, customers, query).filter(
        quote => !statusFilter || quote.status === statusFilter,
      ),
    [customers, query, quotes, statusFilter],
  );

  return (
    <>
      <SearchableListScreen
        title={t('quotes.title')}
        hasRecords={quotes.size > 0}
        search={{
          value: query,
          onChange: setQuery,
          placeholder: t('quotes.search'),
        }}
        createAction={{
          label: t('quotes.new.quote'),
          onPress: () => setIsChoosingKind(true),
        }}
        onClearFilters={() => setStatusFilter(null)}
        filters={
          <ChipRow>
            <Chip
              label={t('common.all')}
              isSelected={!statusFilter}
              onPress={() => setStatusFilter(null)}
            />
            {QUOTE_STATUSES.map(status => (
              <Chip
                key={status}
                label={t(`quotes.status.${status}`)}
                isSelected={status === statusFilter}
                onPress={() => setStatusFilter(status)}
              />
            ))}
          </ChipRow>
        }
        rows={matches}
        renderRow={quote => <QuoteRow quote={quote} />}
        emptyState={{
          icon: FileText,
          title: t('quotes.empty.title'),
          hint: t('quotes.empty.hint'),
        }}
      />
      {isChoosingKind && (
        <NewQuoteSheet onClose={() => setIsChoosingKind(false)} />
      )}
    </>
  );
}
