import type { Announcers } from '../activity/announcer';
import type { Database, Transaction } from '../db/connect';
import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import type { CallerContext } from '../services';

/** What a feature stores about one user, for the data download and for account deletion. */
export interface PersonalData {
  /** Sections of the download, by name. */
  exportData(db: Database, userId: string): Promise<Record<string, unknown>>;
  /** Erases the caller's personal details. Money records stay. */
  eraseData?(transaction: Transaction, context: CallerContext): Promise<void>;
}

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  announcers?: Announcers;
  personalData?: PersonalData;
}
