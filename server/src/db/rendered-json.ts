/** JSON text with the shape of `Value`. A route sends it as it is. */
export class RenderedJson<Value> {
  /** Never set: it exists for type checking. */
  declare readonly inferred?: Value;

  constructor(readonly text: string) {}
}
