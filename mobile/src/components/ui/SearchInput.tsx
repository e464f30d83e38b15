import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 50;

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <Input
      icon={Search}
      placeholder={props.label}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
