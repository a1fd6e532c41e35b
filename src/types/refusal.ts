/** A failure whose message is written for the user and shown as it is. */
export class Refusal extends Error {}

export const messageFor = (error: unknown, otherwise: string): string =>
  error instanceof Refusal ? error.message : otherwise;
