import { sourceOf } from '@sculpt/core/formats/project/bytes';
import { readSummary } from '@sculpt/core/formats/project/read-summary';
import { finish } from '@sculpt/core/jobs/job';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { readBundled } from '../../lib/bundled-files';
import { type Example, EXAMPLES } from './examples';
import { startExample } from './start-project';
import { Thumbnail } from './Thumbnail';

const usePictures = create<Record<string, Uint8Array | null | undefined>>(() => ({}));

async function loadPicture({ name, file }: Example): Promise<void> {
  if (usePictures.getState()[name] !== undefined) return;
  usePictures.setState({ [name]: finish(readSummary(sourceOf(await readBundled(file)))).thumbnail });
}

export function ExamplesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const pictures = usePictures();
  // An example that cannot be read says so when it is opened.
  useEffect(() => void Promise.allSettled(EXAMPLES.map(loadPicture)), []);
  const start = (example: Example): void => {
    onClose();
    void startExample(example);
  };
  return (
    <Sheet title="Examples" onClose={onClose}>
      <Text tone="muted">Each opens as a copy of your own, so change anything.</Text>
      {EXAMPLES.map((example, index) => (
        <Card
          key={example.name}
          flush
          label={example.name}
          hint={example.teaches}
          pastel={index}
          onPress={() => start(example)}
        >
          <View className="flex-row items-center gap-row pl-1 pr-card">
            <Thumbnail png={pictures[example.name] ?? null} className="w-24" />
            <View className="flex-1 py-2">
              <Text variant="heading">{example.name}</Text>
              <Text tone="muted">{example.teaches}</Text>
            </View>
          </View>
        </Card>
      ))}
    </Sheet>
  );
}
