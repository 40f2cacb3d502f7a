/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
