import type { MeshObject } from '@sculpt/core/project/project';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { KindList } from './KindList';
import { ModifierCard } from './ModifierCard';

/** An object's modifiers, first to last, and the way to add one. One card at a time is open. */
export function ModifierStack({ object }: { object: MeshObject }): ReactElement {
  const { modifiers } = object;
  const [isAdding, setAdding] = useState(false);
  const [openId, setOpenId] = useState(modifiers.at(-1)?.id);
  const [seen, setSeen] = useState(modifiers);
  if (seen !== modifiers) {
    const added = modifiers.find(({ id }) => !seen.some((old) => old.id === id));
    if (added) setOpenId(added.id);
    setSeen(modifiers);
  }
  const stopAdding = (): void => setAdding(false);

  if (modifiers.length === 0) {
    return (
      <>
        <Text tone="muted">Each stays editable until you apply it.</Text>
        <KindList object={object} onChoose={stopAdding} />
      </>
    );
  }
  return (
    <>
      {modifiers.map((modifier) => (
        <ModifierCard
          key={modifier.id}
          object={object}
          modifier={modifier}
          open={modifier.id === openId}
          onOpenChange={(open) => setOpenId(open ? modifier.id : undefined)}
        />
      ))}
      <Button label="Add modifier" icon={Plus} onPress={() => setAdding(true)} />
      <Sheet title="Add modifier" open={isAdding} onClose={stopAdding}>
        <KindList object={object} onChoose={stopAdding} />
      </Sheet>
    </>
  );
}
