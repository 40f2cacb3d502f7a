import type { Report, ReportedOutcome } from './schemas';

const MAX_IMAGE_OUTCOMES = 2;
// A longer summary is left out, because cutting it could change what it says.
const MAX_IMAGE_SUMMARY_LENGTH = 240;

export interface ImageOptions {
  includesFundName: boolean;
  includesAmounts: boolean;
  includesRecipients: boolean;
  includesAnonymousRecipients: boolean;
}

export const DEFAULT_IMAGE_OPTIONS: ImageOptions = {
  includesFundName: true,
  includesAmounts: true,
  includesRecipients: true,
  includesAnonymousRecipients: false,
};

export interface ImageContent {
  fundName: string | null;
  recipients: string[];
  outcomes: ReportedOutcome[];
}

function mentionsMoney({ summary, metric_label }: ReportedOutcome, currency: string): boolean {
  const text = `${summary} ${metric_label ?? ''}`;
  return /\p{Sc}/u.test(text) || text.includes(currency);
}

/** The names and free text that a shared image may carry. An outcome's text can identify its recipient. */
export function selectImageContent(report: Report, options: ImageOptions): ImageContent {
  const fundName = options.includesFundName ? report.fund_name : null;
  if (!options.includesRecipients) return { fundName, recipients: [], outcomes: [] };

  const { includesAnonymousRecipients, includesAmounts } = options;
  return {
    fundName,
    recipients: includesAnonymousRecipients ? report.top_recipients : report.top_public_recipients,
    outcomes: report.outcomes
      .filter((outcome) => includesAnonymousRecipients || !outcome.is_anonymous)
      .filter((outcome) => includesAmounts || !mentionsMoney(outcome, report.currency))
      .filter((outcome) => outcome.summary.length <= MAX_IMAGE_SUMMARY_LENGTH)
      .slice(0, MAX_IMAGE_OUTCOMES),
  };
}
