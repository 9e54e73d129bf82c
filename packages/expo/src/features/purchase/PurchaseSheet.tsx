import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Shop } from './billing';
import { closePurchaseSheet, useHasPro, usePurchaseSheet } from './gate';
import { ProFeatures } from './ProFeatures';
import { buyPro, fetchPrice, restorePro, usePurchase } from './purchase';
import { shop } from './shop';

/** Mounted once, at the root. */
export function PurchaseSheet(): ReactElement {
  const { open } = usePurchaseSheet();
  const isOwned = useHasPro();
  return (
    <Sheet
      title="Unlock Pro"
      open={open && !isOwned}
      onClose={closePurchaseSheet}
      footer={
        shop ? <Checkout {...shop} /> : <Text variant="action">Purchases are unavailable in this build.</Text>
      }
    >
      <ProFeatures />
      {shop?.Controls ? <shop.Controls /> : null}
    </Sheet>
  );
}

function Checkout({ billing }: Shop): ReactElement {
  const { underWay } = usePurchase();
  /** Undefined until the store has answered. */
  const [price, setPrice] = useState<string | null>();
  // A price that could not be had is asked for again after each attempt.
  const needsPrice = !price && underWay === null;
  useEffect(() => {
    if (needsPrice) void fetchPrice(billing).then(setPrice);
  }, [billing, needsPrice]);

  return (
    <>
      <View className="min-h-9 flex-row items-center gap-3">
        {price ? <Text variant="title">{price}</Text> : null}
        <Text tone="muted" className="flex-1">
          {price === null ? 'Connect to see the price.' : 'Pay once. No subscription.'}
        </Text>
      </View>
      <View className="flex-row gap-row">
        <Button
          label="Restore"
          busy={underWay === 'restore'}
          disabled={underWay === 'buy'}
          onPress={() => void restorePro(billing)}
        />
        <Button
          kind="main"
          label="Buy"
          busy={underWay === 'buy'}
          disabled={underWay === 'restore'}
          onPress={() => void buyPro(billing)}
          className="flex-1"
        />
      </View>
    </>
  );
}
