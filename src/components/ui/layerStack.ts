import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The IDs of the mounted ModalLayers, bottom first. */
const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Adds the calling component to the stack while it is mounted. Returns true while another layer covers it. */
export function useIsLayerCovered(): boolean {
  const layerId = useId();

  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((id) => id !== layerId),
      }));
  }, [layerId]);

  return useLayerStore(({ layerIds }) => layerIds.slice(0, -1).includes(layerId));
}

export function useHasModalLayer(): boolean {
  return useLayerStore(({ layerIds }) => layerIds.length > 0);
}
