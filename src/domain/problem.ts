/** A failure in words for the user, with the field of a form that they belong beside. */
export class Problem extends Error {
  constructor(
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
  }
}
