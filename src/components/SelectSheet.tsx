import Check from 'lucide-react-native/icons/check';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {foldText, splitSearchTerms} from '../domain/text';
import {sizes, useColors} from '../theme';
import {Divider, Rows} from './Card';
import {CheckMark} from './Checkbox';
import {ListRow} from './ListRow';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {VirtualList} from './VirtualList';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectSheetProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  /** The chosen value. A choice closes the sheet. */
  value?: Value;
  /** Makes it a multiple choice: `onSelect` toggles a value, and the sheet stays open. */
  values?: readonly Value[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown if there are no options. */
  emptyText?: string;
  footer?: ReactNode;
}

/** A choice from a list, with a search field if the list is long. */
export function SelectSheet<Value extends string | number | null>({
  title,
  options,
  value,
  values,
  onSelect,
  onClose,
  emptyText,
  footer,
}: SelectSheetProps<Value>) {
  const {t} = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const hasSearch = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const matches = useMemo(() => {
    const terms = splitSearchTerms(query);
    return options.filter(({label, description = ''}) =>
      terms.every(term => foldText(`${label} ${description}`).includes(term)),
    );
  }, [options, query]);

  const renderOption = (option: SelectOption<Value>) => (
    <ListRow
      key={hasSearch ? undefined : String(option.value)}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      isSelected={
        values ? values.includes(option.value) : option.value === value
      }
      trailing={
        values ? (
          <CheckMark isChecked={values.includes(option.value)} />
        ) : (
          option.value === value && (
            <Check color={colors.accent} size={sizes.icon} />
          )
        )
      }
      onPress={() => {
        if (!values) {
          onClose();
        }
        onSelect(option.value);
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} isTall={hasSearch}>
      {hasSearch && (
        <SearchField
          isOnCard
          value={query}
          onChange={setQuery}
          placeholder={t('common.search')}
        />
      )}
      {matches.length === 0 && (
        <Text isMuted>
          {hasSearch ? t('common.noResults.title') : emptyText}
        </Text>
      )}
      {hasSearch ? (
        <VirtualList
          data={matches}
          renderItem={({item}) => renderOption(item)}
          keyExtractor={option => String(option.value)}
          ItemSeparatorComponent={Divider}
        />
      ) : (
        <ScrollView>
          <Rows>{matches.map(renderOption)}</Rows>
        </ScrollView>
      )}
      {footer}
    </Sheet>
  );
}
