import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { MAX_BODY_LENGTH, MAX_SUMMARY_LENGTH } from '@philanthropy/core/library/schemas';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCauses } from '@/features/causes/use-causes';
import { MultiSelectField, SelectField } from '@/forms/choice-fields';
import { TagsField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { DialogButton } from '@/ui/dialog-button';
import { Column, Row } from '@/ui/layout';
import { buildOptions } from '@/ui/option';
import { RESOURCE_KIND_LABELS } from '../labels';
import { LazyMarkdown } from '../markdown/lazy-markdown';

type ResourceValues = Partial<InputOf<typeof libraryEndpoints.createResource>>;

const styles = StyleSheet.create({ bodyInput: { height: 320 } });

export function ResourceFields<Values extends ResourceValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { causeOptions } = useCauses();
  const isVideo = useFormValue(form, 'kind') === 'video';
  const body = useFormValue(form, 'body');
  return (
    <>
      <SelectField
        form={form}
        name="kind"
        label="Kind"
        options={buildOptions(RESOURCE_KIND_LABELS)}
      />
      <TextField form={form} name="title" label="Title" />
      <TextField
        form={form}
        name="summary"
        label="Summary"
        kind="paragraph"
        maxLength={MAX_SUMMARY_LENGTH}
        isOptional
      />
      {isVideo && (
        <TextField
          form={form}
          name="media_url"
          label="Video link"
          kind="url"
          isNullable
          hint="A direct https link to an MP4 file. Its host sees each viewer’s network address, so use one that you trust."
        />
      )}
      <Column gap="xs">
        <TextField
          form={form}
          name="body"
          label={isVideo ? 'Notes or transcript' : 'Text'}
          kind="paragraph"
          maxLength={MAX_BODY_LENGTH}
          isOptional={isVideo}
          hint="Markdown: ## Heading, **bold**, - list, > quote, [link](https://…). Images and HTML aren’t displayed."
          inputProps={{ style: styles.bodyInput }}
        />
        <Row>
          <DialogButton variant="plain" icon={Eye} label="Preview" isDisabled={!body}>
            {() => <LazyMarkdown text={body ?? ''} />}
          </DialogButton>
        </Row>
      </Column>
      <TagsField form={form} name="topics" label="Topics" isOptional />
      <MultiSelectField
        form={form}
        name="causes"
        label="Causes"
        options={causeOptions}
        isOptional
        hint="A guide is suggested to funds that share one of its causes."
      />
    </>
  );
}
