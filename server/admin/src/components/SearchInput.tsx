import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useEffect, useRef } from 'react';
import { IoSearch } from 'react-icons/io5';

export const SEARCH_DEBOUNCE_MS = 250;

interface SearchInputProps {
  label: string;
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const handleChange = useDebouncedCallback(onChange, SEARCH_DEBOUNCE_MS);

  // Navigation can change `value` too. While the field has the focus, its own text is newer.
  useEffect(() => {
    if (inputRef.current && inputRef.current !== document.activeElement) inputRef.current.value = value;
  }, [value]);

  return (
    <TextInput
      ref={inputRef}
      type="search"
      flex="1 1 16rem"
      aria-label={label}
      placeholder={label}
      leftSection={<IoSearch aria-hidden />}
      onChange={(event) => handleChange(event.currentTarget.value.trim())}
    />
  );
}
