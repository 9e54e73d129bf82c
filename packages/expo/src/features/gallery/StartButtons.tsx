import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { importFromPicker } from '../import/import-flow';
import { ExamplesSheet } from './ExamplesSheet';
import { NewSheet } from './NewSheet';

interface StartButtonsProps {
  /** Drops the icons that would not fit in a phone's row. */
  compact?: boolean;
  className?: string;
}

/** The three ways to start a project, with their sheets. */
export function StartButtons({ compact = false, className }: StartButtonsProps): ReactElement {
  const [sheet, setSheet] = useState<'new' | 'examples' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Button kind="main" label="New" icon={Plus} onPress={() => setSheet('new')} className={className} />
      <Button
        label="Import"
        icon={compact ? undefined : Download}
        onPress={() => void importFromPicker()}
        className={className}
      />
      <Button
        label="Examples"
        icon={compact ? undefined : Sparkles}
        onPress={() => setSheet('examples')}
        className={className}
      />
      {sheet === 'new' ? <NewSheet onClose={close} /> : null}
      {sheet === 'examples' ? <ExamplesSheet onClose={close} /> : null}
    </>
  );
}
