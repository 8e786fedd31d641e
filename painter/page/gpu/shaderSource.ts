/** Declares `curtainWall` as `MATERIAL_CURTAIN_WALL`, for example, and `limit` as `MATERIAL_LIMIT`. */
export function declareIds(prefix: string, ids: Record<string, number>, limit: number): string {
  const overflow = Object.entries(ids).find(([, id]) => id >= limit);
  if (overflow) throw new RangeError(`The ${prefix} id of "${overflow[0]}" is ${overflow[1]}, but the G-buffer holds only ids below ${limit}.`);
  return Object.entries({...ids, limit})
    .map(([name, id]) => `const int ${prefix}_${name.replace(/[A-Z]/g, '_$&').toUpperCase()} = ${id};`)
    .join('\n');
}

/**
 * Returns a variant of `shader` with constant `flags`, so that the compiler drops the branches that they turn off.
 * Each variant compiles separately, so a large shader should have few.
 */
export function defineFlags(shader: string, flags: Record<string, boolean>): string {
  return [...Object.entries(flags).map(([name, value]) => `const bool ${name} = ${value};`), shader].join('\n');
}

/** A program keeps the uniforms of its previous draw, so a missing one would take its value from another scene. */
export function assertUniformsSet(uniformNames: readonly string[], uniforms: object): void {
  const missingNames = uniformNames.filter(name => !(name in uniforms));
  if (missingNames.length > 0) throw new Error(`A shader reads uniforms that its draw call does not set: ${missingNames.join(', ')}.`);
}
