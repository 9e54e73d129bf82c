import { GLView } from 'expo-gl';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useControlRef } from '../../components/control-registry';
import { useTabShown } from '../../lib/navigation';
import { listenToWheel } from '../../lib/wheel';
import type { Size } from '../../three/camera';
import { createPointerGesture, turnWheel } from './pointer-gesture';
import { viewport } from './viewport';

const LABEL = 'Viewport';
/** More pixels than this to a point heat a phone and show no more. */
const MOST_PIXELS_PER_POINT = 2;
/** A phone resizes its surface later and without a word, and Android shows the new size from the second frame on. */
const REDRAWS_MS = Platform.OS === 'web' ? [] : [100, 300, 800];
const WEB_PROPS = Platform.OS === 'web' ? { onContextLost: () => viewport.detach() } : {};

export function ViewportView(): ReactElement {
  const [gesture] = useState(createPointerGesture);
  const [size, setSize] = useState<Size | null>(null);
  const [surface, setSurface] = useState<Size | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const outer = useRef<View>(null);
  const controlRef = useControlRef(LABEL);
  const isShown = useTabShown();
  const pixelRatio = Math.min(PixelRatio.get(), MOST_PIXELS_PER_POINT);

  useLayoutEffect(() => viewport.mount((error) => setFailure({ error })), []);
  useEffect(() => listenToWheel(outer.current, turnWheel), []);
  useEffect(() => {
    if (size && isShown) viewport.resize(size, pixelRatio);
  }, [size, pixelRatio, isShown]);
  // A surface is cleared when it is resized, which a browser's does in an effect that runs just before this one.
  useEffect(() => {
    viewport.requestDraw();
    const timers = REDRAWS_MS.map((ms) => setTimeout(() => viewport.requestDraw(), ms));
    return () => timers.forEach(clearTimeout);
  }, [surface]);
  if (failure) throw failure.error;

  // A surface has the screen's own density, so a denser screen gets a smaller one, stretched.
  const shrink = pixelRatio / PixelRatio.get();
  return (
    <View ref={outer} className="absolute inset-0 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <View
          ref={controlRef}
          collapsable={false}
          role="img"
          aria-label={LABEL}
          className="flex-1"
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0 && layout.height > 0)
              setSize({ width: layout.width, height: layout.height });
          }}
        >
          {size ? (
            <View
              style={{
                width: Math.ceil(size.width * shrink),
                height: Math.ceil(size.height * shrink),
                transformOrigin: 'top left',
                transform: [{ scale: 1 / shrink }],
                pointerEvents: 'none',
              }}
            >
              <GLView
                {...WEB_PROPS}
                style={{ flex: 1 }}
                msaaSamples={0}
                onContextCreate={(gl) => viewport.attach(gl)}
                onLayout={({ nativeEvent }) => setSurface(nativeEvent.layout)}
              />
            </View>
          ) : null}
        </View>
      </GestureDetector>
    </View>
  );
}
