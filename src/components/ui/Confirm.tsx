import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ThemeName, ThemeScope, useTheme } from '@/theme';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asked extends Question {
  theme: ThemeName;
  resolve(isConfirmed: boolean): void;
}

const AskContext = createContext<(asked: Asked) => void>(({ resolve }) => resolve(false));

/** `if (await confirm({ … }))` asks a yes-or-no question, in the theme of the screen that asks it. */
export function useConfirm() {
  const ask = use(AskContext);
  const theme = useTheme().name;
  return useCallback(
    (question: Question) => new Promise<boolean>((resolve) => ask({ ...question, theme, resolve })),
    [ask, theme],
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked | null>(null);
  // A question that replaces another declines it, so that its caller does not wait forever.
  useEffect(() => () => asked?.resolve(false), [asked]);
  const answer = (isConfirmed: boolean) => () => {
    setAsked(null);
    asked?.resolve(isConfirmed);
  };
  return (
    <AskContext value={setAsked}>
      {children}
      {asked && (
        <ThemeScope name={asked.theme}>
          <Dialog
            title={asked.title}
            text={asked.text}
            onClose={answer(false)}
            actions={[
              {
                label: asked.confirmLabel,
                tone: asked.destructive ? 'error' : 'primary',
                onPress: answer(true),
              },
              { label: asked.cancelLabel ?? t('common.cancel'), tone: 'secondary', onPress: answer(false) },
            ]}
          />
        </ThemeScope>
      )}
    </AskContext>
  );
}
