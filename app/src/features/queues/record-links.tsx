import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/button';

const RECORD_PATHS = {
  fund: '/staff/funds',
  grant: '/staff/grants',
  member: '/staff/members',
  nonprofit: '/staff/nonprofits',
  post: '/staff/moderation',
  run: '/staff/payments',
};

export type RecordKind = keyof typeof RECORD_PATHS;

export function openRecord(kind: RecordKind, id: string): void {
  router.push(`${RECORD_PATHS[kind]}?id=${id}`);
}

interface OpenRecordButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant'>> {
  kind: RecordKind;
  id: string;
}

export function OpenRecordButton({
  kind,
  id,
  label = `Open ${kind}`,
  variant = 'plain',
}: OpenRecordButtonProps): ReactNode {
  return <Button variant={variant} label={label} onPress={() => openRecord(kind, id)} />;
}
