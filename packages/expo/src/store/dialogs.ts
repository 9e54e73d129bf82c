import { Refusal } from '@sculpt/core/errors/refusal';
import { create } from 'zustand';

import { haptics } from '../lib/haptics';

interface Wording {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action?: string;
}

interface Question extends Wording {
  action: string;
  danger?: boolean;
}

interface TextQuestion extends Wording {
  label: string;
  value?: string;
  maxLength?: number;
}

export interface OpenDialog extends Wording {
  id: number;
  cancellable: boolean;
  danger?: boolean;
  field?: Pick<TextQuestion, 'label' | 'value' | 'maxLength'>;
  /** Takes the field's text if the user agreed, and undefined if not. */
  answer: (text: string | undefined) => void;
}

/** The first one shows, and the others wait for it. */
export const useDialogs = create<OpenDialog[]>(() => []);

let lastId = 0;

function ask(dialog: Omit<OpenDialog, 'id' | 'answer'>): Promise<string | undefined> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const answer = (text: string | undefined): void => {
      useDialogs.setState((dialogs) => dialogs.filter((other) => other.id !== id), true);
      resolve(text);
    };
    useDialogs.setState((dialogs) => [...dialogs, { ...dialog, id, answer }], true);
  });
}

export async function confirm(question: Question): Promise<boolean> {
  return (await ask({ ...question, cancellable: true })) !== undefined;
}

async function notice(wording: Wording): Promise<void> {
  await ask({ ...wording, cancellable: false });
}

/** Resolves with trimmed text that is never empty, or with undefined on Cancel. */
export function prompt({ label, value, maxLength, ...wording }: TextQuestion): Promise<string | undefined> {
  return ask({ ...wording, cancellable: true, field: { label, value, maxLength } });
}

/** Shows a refusal in its own words, and any other error as a failure with its cause. */
export function showFailure(error: unknown): void {
  haptics.refused();
  void notice(
    error instanceof Refusal
      ? { title: error.message, message: error.detail ?? undefined }
      : { title: "That didn't work.", message: error instanceof Error ? error.message : String(error) },
  );
}
