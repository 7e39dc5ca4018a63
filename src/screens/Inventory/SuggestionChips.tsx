import {useMemo} from 'react';
import {Chip, ChipRow} from '../../components';
import {foldText} from '../../domain/text';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionChipsProps {
  text: string;
  /** The number of items that have each value. */
  usageCounts: ReadonlyMap<string, number>;
  onSelect: (value: string) => void;
}

/** Offers the most used values that contain `text`, which keeps their spelling consistent. */
export function SuggestionChips({
  text,
  usageCounts,
  onSelect,
}: SuggestionChipsProps) {
  const suggestions = useMemo(() => {
    const trimmedText = text.trim();
    if (trimmedText && usageCounts.has(trimmedText)) {
      return [];
    }
    const foldedText = foldText(trimmedText);
    return [...usageCounts]
      .filter(([value]) => value && foldText(value).includes(foldedText))
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .slice(0, MAX_SUGGESTION_COUNT);
  }, [text, usageCounts]);

  return suggestions.length > 0 ? (
    <ChipRow>
      {suggestions.map(([value]) => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ChipRow>
  ) : null;
}
