import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { yieldToEventLoop, type ProgressListener } from '@/domain/time-slicing';

import { Button, type ButtonVariant } from './button';
import { Dialog } from './dialog';
import { useOpenOverlay, useOverlay } from './overlay';
import { ProgressBar } from './progress-bar';

interface Question<Value> {
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  content?: ReactNode;
  actions: { label: string; value: Value; variant: ButtonVariant }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

interface Confirmation extends Omit<Question<true>, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the value of the chosen action, or to undefined if the dialog is dismissed. */
  ask: <Value>(question: Question<Value>) => Promise<Value | undefined>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
  inform: (title: string, message: string) => Promise<void>;
  /** Blocks the screen with a progress bar until `task` settles. */
  runWithProgress: <Result>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
}

function QuestionDialog<Value>(
  props: Question<Value> & { onAnswer: (value?: Value) => void },
): ReactNode {
  const { title, message, content, actions, dismissLabel = 'Cancel', onAnswer } = props;
  const { close } = useOverlay();
  function answer(value?: Value): void {
    close();
    onAnswer(value);
  }
  return (
    <Dialog title={title} message={message} onDismiss={() => answer()}>
      {content}
      {actions.map(({ label, value, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => answer(value)} />
      ))}
      <Button
        label={dismissLabel}
        variant={actions.length > 0 ? 'quiet' : 'primary'}
        onPress={() => answer()}
      />
    </Dialog>
  );
}

function ProgressDialog({
  title,
  progress,
}: {
  title: string;
  /** In whole percent, so that most updates render nothing. */
  progress: StoreApi<number>;
}): ReactNode {
  return (
    <Dialog title={title} message="Keep Leadline open until this finishes.">
      <ProgressBar label={title} percent={useStore(progress)} />
    </Dialog>
  );
}

export function useDialogs(): Dialogs {
  const openOverlay = useOpenOverlay();

  function ask<Value>(question: Question<Value>): Promise<Value | undefined> {
    return new Promise((resolve) =>
      openOverlay(<QuestionDialog {...question} onAnswer={resolve} />),
    );
  }

  async function confirm({
    confirmLabel,
    isDestructive,
    ...question
  }: Confirmation): Promise<boolean> {
    const variant = isDestructive ? 'danger' : 'primary';
    const answer = await ask({
      ...question,
      actions: [{ label: confirmLabel, value: true, variant }],
    });
    return answer === true;
  }

  return {
    ask,
    confirm,
    confirmDiscard: () =>
      confirm({
        title: 'Discard changes?',
        message: 'What you typed hasn’t been saved.',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDestructive: true,
      }),
    inform: async (title, message) => {
      await ask({ title, message, actions: [], dismissLabel: 'OK' });
    },
    runWithProgress: (title, task) => {
      const progress = createStore(() => 0);
      const close = openOverlay(<ProgressDialog title={title} progress={progress} />);
      return yieldToEventLoop()
        .then(() => task((fraction) => progress.setState(Math.round(fraction * 100))))
        .finally(close);
    },
  };
}
