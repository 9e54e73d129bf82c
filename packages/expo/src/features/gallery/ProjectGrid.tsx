import type { Listing } from '@sculpt/core/storage/library';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { useLayout } from '../../components/use-layout';
import { spacing } from '../../lib/theme';
import { FolderCopyRow } from './FolderCopyRow';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

const WIDEST_CARD = 230;
/** On a phone on its side, a whole card must still fit under the header. */
const WIDEST_SHARE_OF_HEIGHT = 0.48;

export function ProjectGrid({ listings }: { listings: readonly Listing[] }): ReactElement {
  const { width, height, insets } = useLayout();
  const [chosen, setChosen] = useState<Listing | null>(null);
  const list = useRef<FlatList<Listing>>(null);
  // Whatever was just made or edited comes first, and should be seen.
  const newest = listings[0].modifiedAt;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newest]);
  const room = width - insets.left - insets.right - 2 * spacing.gutter + spacing.card;
  const widest = Math.min(WIDEST_CARD, height * WIDEST_SHARE_OF_HEIGHT);
  const columns = Math.max(2, Math.ceil(room / (widest + spacing.card)));
  const cardWidth = room / columns - spacing.card;
  return (
    <>
      <FlatList
        // A list cannot change its number of columns.
        key={columns}
        ref={list}
        data={listings}
        numColumns={columns}
        keyExtractor={({ fileName }) => fileName}
        renderItem={({ item, index }) => (
          <ProjectCard listing={item} index={index} width={cardWidth} onMenu={setChosen} />
        )}
        initialNumToRender={5}
        windowSize={5}
        columnWrapperStyle={{ gap: spacing.card }}
        contentContainerStyle={{ gap: spacing.card, padding: spacing.gutter, paddingTop: spacing.row }}
        ListFooterComponent={FolderCopyRow}
      />
      {chosen ? <ProjectMenu listing={chosen} onClose={() => setChosen(null)} /> : null}
    </>
  );
}
