import {Search} from 'lucide-react';
import {Input} from './Input';

const MAX_QUERY_LENGTH = 200;

interface GearSearchInputProps {
  query: string;
  onChange(query: string): void;
}

export function GearSearchInput({query, onChange}: GearSearchInputProps) {
  return (
    <Input
      type="search"
      icon={Search}
      isCompact
      aria-label="Search gear"
      placeholder="Name, serial or tag"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChange={event => onChange(event.target.value)}
    />
  );
}
