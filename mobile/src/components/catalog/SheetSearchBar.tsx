import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SearchBar } from '../primitives';

interface SheetSearchBarProps {
  placeholder: string;
  initialQuery?: string;
  style?: StyleProp<ViewStyle>;
  onChange: (query: string) => void;
}

/** Holds its own text, because props reach a sheet one render late and the cursor would jump. */
export function SheetSearchBar({
  initialQuery = '',
  onChange,
  ...barProps
}: SheetSearchBarProps): ReactNode {
  const [query, setQuery] = useState(initialQuery);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    onChange(newQuery);
  }

  return <SearchBar {...barProps} value={query} onChangeText={changeQuery} />;
}
