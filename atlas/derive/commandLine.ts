/** Returns the script's arguments, or throws a usage message when their count differs from that of `names`. */
export function readArguments(names: string[]): string[] {
  const values = process.argv.slice(2);
  if (values.length !== names.length) {
    throw new Error(`Expected the arguments ${names.map(name => `<${name}>`).join(' ')}, got ${values.length} arguments`);
  }
  return values;
}
