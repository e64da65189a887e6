import { BackHeader } from '@Components/BackHeader';
import { Banner } from '@Components/Banner';
import { DeleteButton } from '@Components/Blocker/DeleteButton';
import { SessionLockBanner } from '@Components/Blocker/SessionLockBanner';
import { Button } from '@Components/Button';
import { FormScreen } from '@Components/Screen';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { type BlockRule, findLimitRule } from '@Domain/Blocker/blockRule';
import {
  DEFAULT_RULE_FORM,
  fromRuleForm,
  type RuleForm,
  toRuleForm,
} from '@Domain/Blocker/ruleForm';
import { useExemptPackageNames } from '@Hooks/Blocker/useExemptPackageNames';
import { useRuleActions } from '@Hooks/Blocker/useGuardedSave';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useRouteParams } from '@Hooks/useRouteParams';
import { type ReactElement, useState } from 'react';

import { LimitFields } from './Components/LimitFields';
import { TargetFields } from './Components/TargetFields';
import { WindowFields } from './Components/WindowFields';
import { useRuleForm } from './Hooks/useRuleForm';

interface RuleDraft {
  storedRule: BlockRule | undefined;
  /** Fixed for the life of the editor, so that saving twice stores one rule. */
  id: string;
  enabled: boolean;
  initialForm: RuleForm;
}

function useRuleDraft(): RuleDraft {
  const params = useRouteParams<'RuleEditor'>();
  const { blockRules } = useStores();
  const { ids } = useServices();

  const [draft] = useState((): RuleDraft => {
    const rules = blockRules.getState();
    const isOpenedById = params !== undefined && 'ruleId' in params;
    const packageName = isOpenedById ? '' : (params?.packageName ?? '');
    const storedRule = isOpenedById
      ? rules.find(({ id }) => id === params.ruleId)
      : findLimitRule(rules, packageName);
    return {
      storedRule,
      id: storedRule?.id ?? ids.createId(),
      // Setting a limit for an app also turns its disabled limit rule back on.
      enabled: !isOpenedById || (storedRule?.enabled ?? true),
      initialForm: storedRule ? toRuleForm(storedRule) : { ...DEFAULT_RULE_FORM, packageName },
    };
  });
  return draft;
}

export function RuleEditorScreen(): ReactElement {
  const { storedRule, id, enabled, initialForm } = useRuleDraft();
  const { fields, isDirty, submit } = useRuleForm(initialForm);
  const { saveRule, deleteRule } = useRuleActions();
  const closeEditor = useDiscardGuard(isDirty);
  const { targetType, packageName, activeDuring } = fields.values;
  const isExempt = useExemptPackageNames().includes(packageName) && targetType === 'app';

  async function saveForm(form: RuleForm): Promise<void> {
    if (await saveRule(fromRuleForm(form, id, enabled))) {
      closeEditor();
    }
  }

  return (
    <FormScreen
      header={
        <BackHeader title={storedRule ? 'Edit rule' : 'New rule'}>
          {storedRule && (
            <DeleteButton
              noun="rule"
              message="It also leaves every block profile."
              onDelete={() => deleteRule(storedRule)}
              onDeleted={closeEditor}
            />
          )}
        </BackHeader>
      }
      footer={<Button label="Save rule" isDisabled={isExempt} onPress={() => submit(saveForm)} />}
    >
      {storedRule && <SessionLockBanner message="Rules are locked until your session ends." />}
      <TargetFields {...fields} />
      {isExempt && (
        <Banner
          tone="warning"
          message="This app is never blocked, so that your phone stays usable. Choose another."
        />
      )}
      <WindowFields {...fields} />
      {activeDuring !== 'focusOnly' && <LimitFields {...fields} />}
    </FormScreen>
  );
}
