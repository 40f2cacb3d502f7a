import type { ImportKind } from '@philanthropy/core/imports/fields';
import type { DateOrder, ImportStatus } from '@philanthropy/core/imports/schemas';
import type { DecimalSeparator } from '@philanthropy/core/money/parse-amount';
import type { Status } from '@/ui/status-chip';

interface KindText {
  label: string;
  noun: string;
  description: string;
  /** Names the report's `related_created`. */
  relatedLabel?: string;
}

/** In the order in which an advisory moves in. */
export const KIND_TEXTS: Record<ImportKind, KindText> = {
  nonprofits: {
    label: 'Nonprofits',
    noun: 'nonprofit',
    description: 'Your own list, or the US, UK, Canadian or Australian register',
  },
  funds: {
    label: 'Funds',
    noun: 'fund',
    description: 'Each with its owner, who becomes a member',
    relatedLabel: 'New members',
  },
  contributions: {
    label: 'Contributions',
    noun: 'contribution',
    description: 'Money received, for one fund or many',
  },
  grants: {
    label: 'Past grants',
    noun: 'grant',
    description: 'Already paid, from your own list or a 360Giving file',
    relatedLabel: 'New nonprofits, to be vetted',
  },
};

export const IMPORT_STATUS_CHIPS: Record<ImportStatus, Status> = {
  checking: { label: 'Checking', tone: 'muted' },
  checked: { label: 'Not imported yet', tone: 'caution' },
  importing: { label: 'Importing', tone: 'muted' },
  imported: { label: 'Imported', tone: 'positive' },
  failed: { label: 'Interrupted', tone: 'danger' },
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first (31/01/2024)',
  mdy: 'Month first (01/31/2024)',
};

export const DECIMAL_SEPARATOR_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Point (1,234.50)',
  ',': 'Comma (1.234,50)',
};
