import type { ResourceKind } from '@philanthropy/core/library/schemas';

export const RESOURCE_KIND_LABELS: Record<ResourceKind, string> = {
  guide: 'Guide',
  case_study: 'Case study',
  video: 'Video',
};
