import type { ReactNode } from 'react';

export interface Layer {
  id: string;
  content: ReactNode;
  onRequestClose: () => void;
}

let layers: readonly Layer[] = [];
const listeners = new Set<() => void>();

function setLayers(next: readonly Layer[]): void {
  layers = next;
  listeners.forEach((notify) => notify());
}

/** Oldest first, so the last is on top. */
export const openLayers = (): readonly Layer[] => layers;

export function onLayersChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A new layer goes on top, and an open one keeps its place. */
export function showLayer(layer: Layer): void {
  const at = layers.findIndex(({ id }) => id === layer.id);
  setLayers(at < 0 ? [...layers, layer] : layers.map((old, index) => (index === at ? layer : old)));
}

export function removeLayer(id: string): void {
  setLayers(layers.filter((layer) => layer.id !== id));
}
