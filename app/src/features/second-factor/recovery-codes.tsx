import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { showFailure } from '@/forms/show-failure';
import { shareFile } from '@/platform/share-file';
import { Button } from '@/ui/button';
import { Column, Panel } from '@/ui/layout';
import { Text } from '@/ui/text';

export const RECOVERY_CODES_MESSAGE =
  'If you lose your authenticator, each of these signs you in once. Keep them somewhere safe: you won’t see them again.';

export function RecoveryCodes({
  codes,
  onDone,
}: {
  codes: string[];
  onDone: () => void;
}): ReactNode {
  const text = codes.join('\n');

  async function saveCodes(): Promise<void> {
    try {
      await shareFile({
        name: 'recovery-codes.txt',
        contentType: 'text/plain',
        bytes: new TextEncoder().encode(`${text}\n`),
      });
    } catch (error) {
      showFailure(error, saveCodes);
    }
  }

  return (
    <Column gap="md">
      <Panel>
        <Text testID="recovery-codes" selectable isCentered isNumeric>
          {text}
        </Text>
      </Panel>
      <Button icon={Download} label="Save as a file" onPress={saveCodes} />
      <Button variant="filled" label="I’ve saved them" onPress={onDone} />
    </Column>
  );
}
