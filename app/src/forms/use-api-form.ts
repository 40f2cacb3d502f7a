import { getEndpointKey, type Endpoint } from '@philanthropy/core/api/endpoint';
import { RefusalError, type Refusal } from '@philanthropy/core/api/refusal';
import type { FieldMessages } from '@philanthropy/core/api/validate-input';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type FieldError,
  type FieldValues,
  type ResolverResult,
} from 'react-hook-form';
import { describeError } from '@/api/describe-error';
import { ConnectionError } from '@/api/send-request';
import { useApiMutation } from '@/api/use-api-mutation';
import { drafts } from '@/session/drafts';
import { showToast } from '@/ui/toast';
import { useConfirmation, type Confirmation } from '@/ui/use-confirmation';
import { toFieldMessages, WHOLE_FORM } from './field-messages';
import { loadValidator } from './load-validator';

interface ApiFormOptions<Input, Output, Values> {
  /** Its input schema validates the form. */
  endpoint: Endpoint<Input, Output>;
  /** Also the inputs that have no field, such as `id`. */
  defaultValues: NoInfer<Partial<Values>>;
  /** Needed only where the fields differ from the endpoint's input. */
  buildInput?: (values: Values) => object;
  /** A rule from core, checked before anything is sent. */
  checkInput?: (input: Input) => Refusal | undefined;
  getConfirmation?: (input: Input) => Confirmation | undefined;
  successMessage?: string;
  /** Empties the form after a success, for one that stays on screen to be used again. */
  shouldReset?: boolean;
  onSuccess?: (output: Output, input: Input) => unknown;
}

export interface ApiForm<Values> {
  control: Control;
  /** The fields on screen. A message for any other name is shown above the button. */
  mountedFieldNames: Set<string>;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name] | null) => void;
  submit: () => void;
  isSending: boolean;
  /** A failure other than a refusal. Submitting again retries it. */
  failure: Error | undefined;
  confirmationDialog: ReactNode;
}

function toFieldErrors(messages: FieldMessages): Record<string, FieldError> {
  return Object.fromEntries(
    Object.entries(messages).map(([name, message]) => [name, { type: 'invalid', message }]),
  );
}

/** A form for one endpoint. What was typed is kept as a draft until it has been sent. */
export function useApiForm<Input, Output, Values = Input>(
  options: ApiFormOptions<Input, Output, Values>,
): ApiForm<Values> {
  const { endpoint, defaultValues, buildInput, checkInput } = options;
  const [draftId] = useState(() => `${getEndpointKey(endpoint)} ${JSON.stringify(defaultValues)}`);
  const [mountedFieldNames] = useState(() => new Set<string>());
  const isSubmittingRef = useRef(false);
  const mutation = useApiMutation(endpoint, draftId);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function resolveValues(values: FieldValues): Promise<ResolverResult> {
    const validateFormValues = await loadValidator().catch(() => undefined);
    if (!validateFormValues) {
      const message = describeError(new ConnectionError('unreachable'));
      return { values: {}, errors: toFieldErrors({ [WHOLE_FORM]: message }) };
    }
    const result = validateFormValues(endpoint.input, buildInput?.(values as Values) ?? values);
    if (result.fields) return { values: {}, errors: toFieldErrors(result.fields) };
    // After a lost answer, the first attempt may have used the money. Only the server can tell.
    const refusal = failure ? undefined : checkInput?.(result.value);
    if (refusal) return { values: {}, errors: toFieldErrors(toFieldMessages(refusal)) };
    return { values: result.value as FieldValues, errors: {} };
  }

  const failure =
    mutation.error && !(mutation.error instanceof RefusalError) ? mutation.error : undefined;
  const { control, handleSubmit, reset, setError, setValue, subscribe } = useForm<FieldValues>({
    defaultValues: drafts.get(draftId) ?? defaultValues,
    resolver: resolveValues,
  });

  // After a failed download, the submit tries again and reports the failure.
  useEffect(() => void loadValidator().catch(() => undefined), []);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => void (name && drafts.set(draftId, values)),
      }),
    [subscribe, draftId],
  );

  async function sendInput(input: Input): Promise<void> {
    if (!(await requestConfirmation(options.getConfirmation?.(input)))) return;

    let output: Output;
    try {
      output = await mutation.mutateAsync(input);
    } catch (error) {
      const messages = error instanceof RefusalError ? toFieldMessages(error.refusal) : {};
      for (const [name, fieldError] of Object.entries(toFieldErrors(messages)))
        setError(name, fieldError, { shouldFocus: true });
      return;
    }
    if (options.shouldReset) reset(defaultValues);
    drafts.delete(draftId);
    if (options.successMessage) showToast({ message: options.successMessage });
    await options.onSuccess?.(output, input);
  }

  function submit(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void handleSubmit((input) => sendInput(input as Input))().finally(
      () => (isSubmittingRef.current = false),
    );
  }

  return {
    control,
    mountedFieldNames,
    setValue: (name, value) => setValue<string>(name, value),
    submit,
    isSending: mutation.isPending,
    failure,
    confirmationDialog,
  };
}

/** The current value of a field, for parts of a form that depend on it. */
export function useFormValue<Values, Name extends keyof Values & string>(
  form: ApiForm<Values>,
  name: Name,
): Values[Name] | undefined {
  const value: unknown = useWatch({ control: form.control, name });
  return value === '' || value === null ? undefined : (value as Values[Name]);
}
