export type HapticEffect = 'selection' | 'impact' | 'success';

export interface HapticsService {
  play(effect: HapticEffect): void;
}
