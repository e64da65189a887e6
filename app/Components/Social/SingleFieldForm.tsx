import { Button, type ButtonVariant } from '@Components/Button';
import { TextField } from '@Components/TextField';
import type { InputSchema } from '@Domain/Social/inputSchemas';
import { describeApiError } from '@Services/Api/describeApiError';
import { type ComponentProps, type ReactElement, useState } from 'react';
import * as v from 'valibot';

interface SingleFieldFormProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'error'> {
  schema: InputSchema;
  initialText?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  /** Receives the schema's output. A rejection is shown below the field, which keeps its text. */
  onSubmit(value: string): Promise<void>;
}

/** A field and the button that sends it to the server. The parent supplies the gap. */
export function SingleFieldForm({
  schema,
  initialText = '',
  submitLabel,
  submitVariant,
  onSubmit,
  ...fieldProps
}: SingleFieldFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function submitText(): Promise<void> {
    const result = v.safeParse(schema, text, { abortPipeEarly: true });
    setError(result.issues?.[0].message ?? null);
    if (!result.success || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(result.output);
      setText('');
    } catch (submitError) {
      setError(describeApiError(submitError));
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <>
      <TextField
        autoCorrect={false}
        returnKeyType="done"
        {...fieldProps}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isLoading={isSubmitting}
        onPress={submitText}
      />
    </>
  );
}
