import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';

/** Busy for as long as the picture is being chosen and read. */
export function PickButton({ label, pick }: { label: string; pick: () => Promise<void> }): ReactElement {
  const [busy, setBusy] = useState(false);
  const start = (): void => {
    setBusy(true);
    void pick().finally(() => setBusy(false));
  };
  return <Button label={label} icon={ImagePlus} busy={busy} onPress={start} />;
}
