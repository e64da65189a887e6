import { useStores } from '@Contexts/RuntimeContext';
import type { BlockTarget } from '@Domain/Blocker/blockPolicy';
import { guessAppLabel } from '@Domain/Insights/guessAppLabel';
import { SURFACE_LABELS } from '@Utils/describeBlocking';
import { useStore } from 'zustand';

/** A rule outlives its app, so the label of an uninstalled app is derived from its package name. */
export function useTargetLabelLookup(): (target: BlockTarget) => string {
  const appsByPackage = useStore(useStores().installedApps, (state) => state.appsByPackage);
  return (target) =>
    target.type === 'app'
      ? (appsByPackage.get(target.packageName)?.displayLabel ?? guessAppLabel(target.packageName))
      : SURFACE_LABELS[target.surface];
}
