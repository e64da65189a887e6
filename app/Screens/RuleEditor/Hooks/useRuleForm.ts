import { showToast } from '@Components/Toast/showToast';
import { type RuleForm, ruleFormSchema } from '@Domain/Blocker/ruleForm';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { type FieldErrors, type FieldPathValue, useForm, useWatch } from 'react-hook-form';

export interface RuleFields {
  values: RuleForm;
  errors: FieldErrors<RuleForm>;
  setField<Name extends keyof RuleForm>(name: Name, value: FieldPathValue<RuleForm, Name>): void;
}

interface RuleFormController {
  fields: RuleFields;
  isDirty: boolean;
  /** Calls `onValid` if the form is valid, and shows its errors otherwise. */
  submit(onValid: (values: RuleForm) => Promise<void>): Promise<void>;
}

export function useRuleForm(defaultValues: RuleForm): RuleFormController {
  const { control, formState, setValue, trigger, handleSubmit } = useForm<RuleForm>({
    defaultValues,
    resolver: valibotResolver(ruleFormSchema),
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const { errors, isDirty, isSubmitted } = formState;

  const setField: RuleFields['setField'] = (name, value) => {
    setValue(name, value, { shouldDirty: true });
    // Each rule depends on several fields, so a change validates the whole form.
    if (isSubmitted) {
      void trigger();
    }
  };

  return {
    fields: { values, errors, setField },
    isDirty,
    // On a small screen, the invalid field can be scrolled out of view.
    submit: (onValid) => handleSubmit(onValid, () => showToast('The rule isn’t complete yet.'))(),
  };
}
