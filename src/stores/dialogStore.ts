/** Promise-based dialogs. `DialogHost` shows them one at a time. */
import { create } from 'zustand';

import type { IconName, Tone } from '@/theme';

interface DialogText {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  selectedValue?: Value;
}

export interface PromptOptions {
  title: string;
  label: string;
  confirmLabel: string;
  initialText?: string;
}

export type DialogRequest =
  | { kind: 'alert'; options: DialogText }
  | { kind: 'confirm'; options: ConfirmOptions }
  | { kind: 'choice'; options: ChoiceOptions<unknown> }
  | { kind: 'prompt'; options: PromptOptions };

export type Dialog = DialogRequest & {
  id: number;
  /** Closes the dialog. `null` means that the user dismissed it. */
  settle(answer: unknown): void;
};

export interface Progress {
  title: string;
  /** From 0 to 1, or `null` if the amount of work is unknown. */
  fraction: number | null;
}

export const useDialogStore = create<{ queue: Dialog[]; progress: Progress | null }>(() => ({
  queue: [],
  progress: null,
}));

let lastDialogId = 0;

function enqueueDialog<Answer>(request: DialogRequest): Promise<Answer | null> {
  return new Promise((resolve) => {
    const id = ++lastDialogId;
    function settle(answer: unknown) {
      useDialogStore.setState(({ queue }) => ({
        queue: queue.filter((dialog) => dialog.id !== id),
      }));
      resolve(answer as Answer | null);
    }
    useDialogStore.setState(({ queue }) => ({ queue: [...queue, { ...request, id, settle }] }));
  });
}

export async function showAlert(options: DialogText): Promise<void> {
  await enqueueDialog({ kind: 'alert', options });
}

export async function showConfirm(options: ConfirmOptions): Promise<boolean> {
  return (await enqueueDialog({ kind: 'confirm', options })) === true;
}

/** An action sheet. */
export function showChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
  return enqueueDialog({ kind: 'choice', options });
}

/** Asks for one line of text. The answer is trimmed and never empty. */
export function showPrompt(options: PromptOptions): Promise<string | null> {
  return enqueueDialog({ kind: 'prompt', options });
}

/** Blocks the screen with a progress dialog while `work` runs. */
export async function runWithProgress<Result>(
  title: string,
  work: (reportProgress: (fraction: number | null) => void) => Promise<Result>,
): Promise<Result> {
  const reportProgress = (fraction: number | null) =>
    useDialogStore.setState({ progress: { title, fraction } });
  reportProgress(null);
  try {
    return await work(reportProgress);
  } finally {
    useDialogStore.setState({ progress: null });
  }
}

export function useIsDialogOpen(): boolean {
  return useDialogStore(({ queue, progress }) => queue.length > 0 || progress !== null);
}
