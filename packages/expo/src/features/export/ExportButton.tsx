import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { requirePro, useProBadge } from '../purchase/gate';
import { StaleNotice } from '../results/StaleNotice';
import { EXPORT_FORMATS, type ExportFormat } from './formats';

export function ExportButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Export" icon={Share} onPress={() => setOpen(true)} />
      {open ? <ExportSheet onClose={() => setOpen(false)} /> : null}
    </>
  );
}

/** It stays open after a failure or a Cancel, for another try. */
function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const proBadge = useProBadge();
  const [chosen, setChosen] = useState<ExportFormat | null>(null);
  const follow = (exporting: Promise<boolean>): void =>
    void exporting.then((wasShared) => (wasShared ? onClose() : undefined));
  const pick = (format: ExportFormat): void => {
    if (format.isPro && !requirePro()) return;
    if ('Options' in format) setChosen(format);
    else follow(format.start());
  };
  return chosen && 'Options' in chosen ? (
    <chosen.Options onClose={() => setChosen(null)} onStart={follow} />
  ) : (
    <Sheet title="Export" onClose={onClose}>
      <StaleNotice />
      <View className="gap-1.5">
        {EXPORT_FORMATS.map((format) => (
          <Row
            key={format.label}
            label={format.label}
            detail={format.purpose}
            icon={format.icon}
            badge={format.isPro ? proBadge : undefined}
            onPress={() => pick(format)}
          />
        ))}
      </View>
    </Sheet>
  );
}
