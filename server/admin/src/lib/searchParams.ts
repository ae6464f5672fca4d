import { useSearchParams } from 'react-router';

/** State that lives in the address, so that a link or the back button restores it. */
export function useSearchParam(name: string) {
  const [searchParams, setSearchParams] = useSearchParams();
  function setValue(value: string) {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }
  return [searchParams.get(name) ?? '', setValue] as const;
}

/** The selected key of `labels`, as the props of `ChoiceChips`. */
export function useFilter<Value extends string>(labels: Record<Value, string>, defaultValue: NoInfer<Value>) {
  const [value, onChange] = useSearchParam('filter');
  return { label: 'Filter', labels, value: Object.hasOwn(labels, value) ? (value as Value) : defaultValue, onChange };
}
