import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useConfirm } from './Confirm';
import { DetailScreen, type TitledProps } from './Screens';

/**
 * Asks before Close, a swipe or Android's back button would lose what was entered. Work that is run through the
 * function that it returns, such as saving, may go back unasked.
 */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isExcused = useRef(false);

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const mayLeave =
      isExcused.current ||
      !['GO_BACK', 'POP'].includes(action.type) ||
      (await confirm({
        title: t('common.discard.title'),
        text: t('common.discard.body'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(action);
  });

  return async function unguarded(work: () => unknown): Promise<void> {
    isExcused.current = true;
    try {
      await work();
    } finally {
      isExcused.current = false;
    }
  };
}

interface Props extends Omit<TitledProps, 'action'> {
  /** Saves, and goes back if that worked. The pill is busy until its promise settles. */
  onSave(): unknown;
  saveLabel?: string;
  saveDisabled?: boolean;
  isDirty: boolean;
}

export function FormScreen({ onSave, saveLabel, saveDisabled, isDirty, ...frame }: Props) {
  const { t } = useTranslation();
  const unguarded = useDiscardGuard(isDirty);
  const [isSaving, setIsSaving] = useState(false);

  function save() {
    setIsSaving(true);
    return unguarded(onSave).finally(() => setIsSaving(false));
  }

  const pill = (
    <Button
      label={saveLabel ?? t('common.save')}
      size="small"
      haptic="commit"
      loading={isSaving}
      disabled={saveDisabled}
      onPress={save}
    />
  );
  return <DetailScreen exit="close" action={pill} {...frame} />;
}
