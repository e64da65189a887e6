import type { HapticEffect, HapticsService } from '@Services/Haptics/HapticsService';

export class FakeHapticsService implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  play = (effect: HapticEffect): void => {
    this.playedEffects.push(effect);
  };
}
