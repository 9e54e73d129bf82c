import { SHAPES } from '@sculpt/core/mesh/shapes';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SHAPE_NAMES } from '../gallery/shape-names';
import { ShapePicture } from '../gallery/ShapePicture';
import { importIntoScene } from '../import/import-flow';
import { addCameraAtView, addShape } from './actions';

const PICTURE_SIZE = 48;
const CHOICES = [
  ...SHAPES.map((shape) => ({
    label: SHAPE_NAMES[shape],
    picture: <ShapePicture shape={shape} size={PICTURE_SIZE} />,
    add: () => addShape(shape),
  })),
  { label: 'Camera', picture: <Icon icon={Video} size={36} />, add: addCameraAtView },
];
const ROWS = [CHOICES.slice(0, 3), CHOICES.slice(3)];

export function AddButton(): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (add: () => unknown): void => {
    setOpen(false);
    add();
  };
  return (
    <>
      <Chip label="Add" icon={Plus} onPress={() => setOpen(true)} />
      <Sheet title="Add to the scene" open={open} onClose={() => setOpen(false)}>
        {ROWS.map((choices, row) => (
          <View key={row} className="flex-row gap-row">
            {choices.map(({ label, picture, add }, column) => (
              <Card
                key={label}
                flush
                label={label}
                pastel={row * 3 + column}
                onPress={() => choose(add)}
                className="flex-1"
              >
                <View className="items-center gap-1 py-row">
                  <View className="items-center justify-center" style={{ height: PICTURE_SIZE }}>
                    {picture}
                  </View>
                  <Text numberOfLines={1}>{label}</Text>
                </View>
              </Card>
            ))}
          </View>
        ))}
        <Button label="Import a model" icon={Download} onPress={() => choose(importIntoScene)} />
      </Sheet>
    </>
  );
}
