/** Consecutive variants take `options` in turn, on alternate sides, and mirror them on the next round. */
export function pickMirroredVariant<Option>(options: readonly Option[], variantIndex: number): {option: Option; side: number} {
  const index = variantIndex % options.length;
  return {option: options[index], side: (index + Math.floor(variantIndex / options.length)) % 2 === 0 ? 1 : -1};
}

export function listSuitable<Option>(conditions: readonly (readonly [Option, boolean])[]): Option[] {
  return conditions.filter(([, isSuitable]) => isSuitable).map(([option]) => option);
}
