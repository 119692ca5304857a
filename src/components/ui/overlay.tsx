import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { createRequiredContext } from '@/hooks/create-required-context';

export const OVERLAY_ANIMATION_MS = 220;

interface Overlay {
  id: number;
  element: ReactNode;
  isClosing: boolean;
}

export interface OverlayControls {
  close: () => void;
  /** True during the exit animation, when the overlay no longer takes input. */
  isClosing: boolean;
  /** False while another overlay covers this one. */
  isTopmost: boolean;
}

/** Shows a `Sheet` or a `Dialog` above all screens. Returns the function that closes it. */
type OpenOverlay = (element: ReactNode) => () => void;

const [OpenOverlayContext, useOpenOverlay] =
  createRequiredContext<OpenOverlay>('OpenOverlayContext');
const [OverlayContext, useOverlay] = createRequiredContext<OverlayControls>('OverlayContext');
export { useOpenOverlay, useOverlay };

/** The open sheets and dialogs, bottom first. */
class OverlayStack {
  readonly state = createStore<{ overlays: Overlay[] }>(() => ({ overlays: [] }));
  private nextId = 0;

  readonly open: OpenOverlay = (element) => {
    const id = this.nextId++;
    Keyboard.dismiss();
    this.update((overlays) => [...overlays, { id, element, isClosing: false }]);
    return () => this.close(id);
  };

  close(id: number): void {
    Keyboard.dismiss();
    this.update((overlays) =>
      overlays.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
    );
  }

  remove(id: number): void {
    this.update((overlays) => overlays.filter((overlay) => overlay.id !== id));
  }

  private update(getOverlays: (overlays: Overlay[]) => Overlay[]): void {
    this.state.setState(({ overlays }) => ({ overlays: getOverlays(overlays) }));
  }
}

interface OverlayLayerProps {
  stack: OverlayStack;
  overlay: Overlay;
  isTopmost: boolean;
}

function OverlayLayer({ stack, overlay, isTopmost }: OverlayLayerProps): ReactNode {
  const { id, element, isClosing } = overlay;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => stack.remove(id), OVERLAY_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [stack, id, isClosing]);

  return (
    <View
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? 'box-only' : 'auto' }]}
    >
      <OverlayContext value={{ close: () => stack.close(id), isClosing, isTopmost }}>
        {element}
      </OverlayContext>
    </View>
  );
}

/** Overlays live here, not in the screen that opens them, so they outlast that screen. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [stack] = useState(() => new OverlayStack());
  const { overlays } = useStore(stack.state);
  const topmostOverlay = overlays.filter((overlay) => !overlay.isClosing).pop();
  return (
    <OpenOverlayContext value={stack.open}>
      <View aria-hidden={topmostOverlay !== undefined} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer
          key={overlay.id}
          stack={stack}
          overlay={overlay}
          isTopmost={overlay === topmostOverlay}
        />
      ))}
    </OpenOverlayContext>
  );
}
