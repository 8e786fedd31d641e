/** Tells whether a space-separated list of country or region codes holds `code`. */
export function includesCode(codes: string, code: string): boolean {
  return codes.split(' ').includes(code);
}

/** Returns the key of `table` whose space-separated list holds `country`. */
export function findByCountry<Key extends string>(table: Partial<Record<Key, string>>, country: string): Key | undefined {
  return (Object.keys(table) as Key[]).find(key => includesCode(table[key] ?? '', country));
}
