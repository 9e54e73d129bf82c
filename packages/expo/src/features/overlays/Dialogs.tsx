import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { type OpenDialog, useDialogs } from '../../store/dialogs';

export function Dialogs(): ReactElement | null {
  const dialog = useDialogs((dialogs) => dialogs.at(0));
  return dialog ? <AnswerDialog key={dialog.id} dialog={dialog} /> : null;
}

function AnswerDialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  const { title, message, action = 'OK', cancellable, danger, field, answer } = dialog;
  const [text, setText] = useState(field?.value ?? '');
  const [tried, setTried] = useState(false);
  const missing = field !== undefined && text.trim() === '';

  const agree = (): void => (missing ? setTried(true) : answer(text.trim()));
  const cancel = (): void => answer(undefined);
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={cancel}
      buttons={
        <>
          {cancellable ? <Button label="Cancel" onPress={cancel} className="grow" /> : null}
          <Button kind={danger ? 'danger' : 'main'} label={action} onPress={agree} className="shrink grow" />
        </>
      }
    >
      {field ? (
        <TextField
          autoFocus
          label={field.label}
          maxLength={field.maxLength}
          value={text}
          error={missing && tried ? `${field.label} can't be empty.` : undefined}
          onChange={setText}
          onSubmit={agree}
        />
      ) : null}
    </Dialog>
  );
}
