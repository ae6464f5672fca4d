/** Builds a record with the keys of `source`, in order, so that a value can depend on earlier ones. */
export async function mapRecordSequentially<Key extends string, Value>(
  source: Record<Key, unknown>,
  createValue: (key: Key, index: number) => Promise<Value>,
): Promise<Record<Key, Value>> {
  const result = {} as Record<Key, Value>;
  for (const [index, key] of (Object.keys(source) as Key[]).entries()) result[key] = await createValue(key, index);
  return result;
}
