import type { Config, Services } from '../services';

export type CommandContext = Pick<Services, 'db' | 'clock'> & { config: Pick<Config, 'timeZone'> };

export interface Command {
  name: string;
  /** The arguments, as the usage message shows them. */
  usage: string;
  /** Returns the exit code. */
  run(context: CommandContext, commandArguments: string[]): Promise<number>;
}
