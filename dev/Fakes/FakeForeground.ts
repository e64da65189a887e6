import type { ActiveBlock, BlockTarget, ShortFormSurface } from '@Domain/Blocker/blockPolicy';
import type { InstalledApp } from '@Domain/Launcher/installedApp';
import type { Instant } from '@Domain/Time/instant';
import { createStore } from 'zustand/vanilla';

import type { FakeBlockEnforcer } from './BlockEnforcer/FakeBlockEnforcer';
import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDeviceClock } from './FakeDeviceClock';
import type { FakeHomeRoleService } from './FakeHomeRoleService';
import type { FakePermissionService } from './FakePermissionService';
import type { FakeUsageStatsService } from './FakeUsageStatsService';
import { SHORT_FORM_SURFACES_BY_PACKAGE } from './placeholderApps';

export interface AppScreen {
  type: 'app';
  app: InstalledApp;
  /** The short-form surface that is open inside the app. */
  surface: ShortFormSurface | null;
}

export interface BlockScreen {
  type: 'block';
  app: InstalledApp;
  target: BlockTarget;
  block: ActiveBlock;
}

export type ForegroundScreen = { type: 'launcher' } | AppScreen | BlockScreen;

interface ForegroundDependencies {
  blockEnforcer: FakeBlockEnforcer;
  clock: FakeDeviceClock;
  homeRole: FakeHomeRoleService;
  lifecycle: FakeAppLifecycle;
  permissions: FakePermissionService;
  usageStats: FakeUsageStatsService;
}

function listTargets({ app, surface }: AppScreen): BlockTarget[] {
  const appTarget: BlockTarget = { type: 'app', packageName: app.packageName };
  return surface === null ? [appTarget] : [appTarget, { type: 'shortForm', surface }];
}

/** Tracks what is on the display, records its usage, and acts on the enforcer's decisions. */
export class FakeForeground {
  readonly state = createStore<ForegroundScreen>(() => ({ type: 'launcher' }));
  private lastTick: Instant;
  private isOpenRecorded = false;

  constructor(private readonly device: ForegroundDependencies) {
    this.lastTick = device.clock.getInstant();
    device.clock.onTick(() => {
      this.recordUsage();
      this.enforcePolicy();
    });
    device.blockEnforcer.onChange(() => this.enforcePolicy());
    device.permissions.state.subscribe(() => this.enforcePolicy());
  }

  getScreen(): ForegroundScreen {
    return this.state.getState();
  }

  openApp(app: InstalledApp): void {
    this.isOpenRecorded = false;
    this.enter({ type: 'app', app, surface: null });
  }

  openShortForm(): void {
    const screen = this.getScreen();
    const surface = screen.type === 'app' && SHORT_FORM_SURFACES_BY_PACKAGE[screen.app.packageName];
    if (!surface) {
      throw new Error('The foreground screen has no short-form surface');
    }
    this.enter({ ...screen, surface });
  }

  /** Brings Evenhour to the front as it was left. */
  showLauncher(): void {
    this.state.setState({ type: 'launcher' }, true);
    this.device.lifecycle.resume();
  }

  pressHome(): void {
    if (this.device.permissions.isGranted('home')) {
      this.device.homeRole.emitHomeEvent();
    }
    this.showLauncher();
  }

  /** Returns false when Evenhour is in front, and so receives the press itself. */
  handleBack(): boolean {
    const screen = this.getScreen();
    if (screen.type === 'block') {
      this.pressHome();
    } else if (screen.type === 'app' && screen.surface !== null) {
      this.enter({ ...screen, surface: null });
    } else if (screen.type === 'app') {
      this.showLauncher();
    }
    return screen.type !== 'launcher';
  }

  /** Returns the time until the decision for the open app can change. */
  getMsToNextEvaluation(): number {
    const screen = this.getScreen();
    const delaysMs = (screen.type === 'app' ? listTargets(screen) : []).map(
      (target) => this.device.blockEnforcer.evaluateTarget(target).nextEvaluationInMs ?? Infinity,
    );
    return Math.min(...delaysMs);
  }

  private enter(screen: AppScreen): void {
    this.lastTick = this.device.clock.getInstant();
    this.state.setState(screen, true);
    this.device.lifecycle.pause();
    if (this.findBlock(screen) !== null) {
      this.device.blockEnforcer.recordBlockedOpen(screen.app.packageName);
    }
    this.enforcePolicy();
  }

  private isDetecting(): boolean {
    const { blockEnforcer, permissions } = this.device;
    return blockEnforcer.hasDetectionConsent() && permissions.isGranted('accessibility');
  }

  private recordUsage(): void {
    const screen = this.getScreen();
    const now = this.device.clock.getInstant();
    const durationMs = now.elapsedMs - this.lastTick.elapsedMs;
    this.lastTick = now;
    if (screen.type !== 'app' || durationMs <= 0) {
      return;
    }
    const { packageName } = screen.app;
    const interval = { packageName, startMs: now.epochMs - durationMs, endMs: now.epochMs };
    this.device.usageStats.recordInterval({ ...interval, countsAsOpen: !this.isOpenRecorded });
    this.isOpenRecorded = true;
    if (screen.surface !== null && this.isDetecting()) {
      this.device.blockEnforcer.recordShortFormInterval({ ...interval, surface: screen.surface });
    }
  }

  private findBlock(screen: AppScreen): BlockScreen | null {
    for (const target of this.isDetecting() ? listTargets(screen) : []) {
      const { block } = this.device.blockEnforcer.evaluateTarget(target);
      if (block !== null) {
        return { type: 'block', app: screen.app, target, block };
      }
    }
    return null;
  }

  private enforcePolicy(): void {
    const screen = this.getScreen();
    const blockScreen = screen.type === 'app' ? this.findBlock(screen) : null;
    if (blockScreen === null) {
      return;
    }
    if (this.device.permissions.isGranted('overlay')) {
      this.state.setState(blockScreen, true);
    } else {
      this.pressHome();
    }
  }
}
