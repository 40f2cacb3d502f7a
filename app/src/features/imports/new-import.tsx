import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { IMPORT_KINDS, type ImportKind } from '@philanthropy/core/imports/fields';
import { MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@philanthropy/core/imports/schemas';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { describeError } from '@/api/describe-error';
import { useApiMutation } from '@/api/use-api-mutation';
import { DownloadButton } from '@/forms/download-button';
import { WriteButton } from '@/forms/write-button';
import { pickFile } from '@/platform/pick-file';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { OptionRow } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { KIND_TEXTS } from './labels';

const TOO_LARGE_MESSAGE = `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB. Split it into parts, or ask whoever runs the server to import it.`;

async function pickFileBytes(): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  try {
    if (file.byteCount <= MAX_UPLOAD_MEGABYTES * MEGABYTE) return await file.readBytes();
    throw new RefusalError(createFieldRefusal('file', TOO_LARGE_MESSAGE));
  } finally {
    file.releaseCopy();
  }
}

export function NewImport(): ReactNode {
  const [kind, setKind] = useState<ImportKind>('nonprofits');
  const [failureMessage, setFailureMessage] = useState<string>();
  const upload = useApiMutation(importEndpoints.uploadImport);
  const { replaceSelection } = useSelection();

  async function chooseFile(): Promise<void> {
    setFailureMessage(undefined);
    try {
      const file = await pickFileBytes();
      if (file)
        await upload.mutateAsync({ kind, file }, { onSuccess: ({ id }) => replaceSelection(id) });
    } catch (error) {
      setFailureMessage(describeError(error));
    }
  }

  return (
    <Screen title="New import" subtitle="What does the file hold? To move in, start at the top.">
      <Column gap="sm" role="radiogroup" aria-label="What the file holds">
        {IMPORT_KINDS.map((option) => (
          <OptionRow
            key={option}
            role="radio"
            label={KIND_TEXTS[option].label}
            description={KIND_TEXTS[option].description}
            isChecked={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Column>
      <Column>
        {failureMessage !== undefined && <Notice tone="danger" message={failureMessage} />}
        <Row wrap gap="xl">
          <WriteButton
            variant="filled"
            icon={FileUp}
            label="Choose file"
            isBusy={upload.isPending}
            onPress={chooseFile}
          />
          <DownloadButton
            variant="plain"
            label="Get the template"
            endpoint={importEndpoints.getImportTemplate}
            input={{ kind }}
          />
        </Row>
        <Text variant="small" tone="muted">
          An Excel workbook (xlsx), CSV or other delimited text, up to {MAX_UPLOAD_MEGABYTES} MB.
          You see a dry run before anything is saved, and members get no mail.
        </Text>
      </Column>
    </Screen>
  );
}
