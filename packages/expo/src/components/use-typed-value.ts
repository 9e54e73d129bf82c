import { useEffect, useRef, useState } from 'react';

import { finishTyping, startTyping } from './typing';
import { useLatest } from './use-latest';

export type Reading<Value> = { value: Value } | { error: string };

interface TypedValue {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
  onSubmit: () => void;
  onBlur: () => void;
}

/**
 * Props for a `TextField` that shows `shown` until the user types. What is typed is read and committed on submit,
 * on blur, when another control is pressed, and when the field goes away.
 */
export function useTypedValue<Value>(
  shown: string,
  read: (text: string) => Reading<Value>,
  onCommit: (value: Value) => void,
): TypedValue {
  const [draft, setDraft] = useState<{ text: string; error?: string; over?: string } | null>(null);
  const uncommitted = useRef(false);
  const latest = useLatest({ shown, read, onCommit });

  // A refused text gives way when the value changes by other means, such as undo.
  if (draft?.error && draft.over !== shown) setDraft(null);

  const onChange = (text: string): void => {
    if (!uncommitted.current) finishTyping();
    uncommitted.current = true;
    setDraft({ text });
    startTyping(() => {
      uncommitted.current = false;
      const reading = latest.current.read(text);
      setDraft('error' in reading ? { text, error: reading.error, over: latest.current.shown } : null);
      if ('value' in reading && text !== latest.current.shown) latest.current.onCommit(reading.value);
    });
  };

  useEffect(
    () => () => {
      if (uncommitted.current) finishTyping();
    },
    [],
  );

  return {
    value: draft?.text ?? shown,
    error: draft?.error,
    onChange,
    onSubmit: finishTyping,
    onBlur: finishTyping,
  };
}
