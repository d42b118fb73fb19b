import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorConnector } from '../../dev/firebase/createEmulatorConnector';
import type { EmulatorPorts } from '../../dev/firebase/emulatorProject';
import { seedHosts } from '../../dev/preview/seedHosts';
import { createServices, type Services } from '../../src/createServices';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { ACCOUNT_PASSWORD, PASSPHRASE } from './syncAccount';
import { waitUntil } from './waitUntil';

/** One installation of the app with Pro, connected to the emulators. */
export class SyncDevice {
  platform: TestPlatform = createTestPlatform();
  services: Services;
  private appName: string;

  constructor(private readonly ports: EmulatorPorts) {}

  async launchApp(): Promise<void> {
    this.appName = randomUUID();
    await this.platform.controls.setEntitlement();
    this.services = await createServices({
      ...this.platform,
      connectFirebase: createEmulatorConnector(
        this.ports,
        this.appName,
        inMemoryPersistence,
      ),
    });
    await waitUntil(this.services.plan.isPro);
  }

  async terminateApp(): Promise<void> {
    await this.platform.terminate();
    await Promise.all(
      getApps()
        .filter(app => app.name === this.appName)
        .map(deleteApp),
    );
  }

  /** Firebase Auth has no persistence in Node, so the device has to sign in again. */
  async restartApp(): Promise<void> {
    await this.terminateApp();
    this.platform = await this.platform.restart();
    await this.launchApp();
  }

  getState() {
    return this.services.sync.store.getState();
  }

  async waitForPhase(phase: string): Promise<void> {
    await waitUntil(() => this.getState().phase === phase).catch(() => {
      throw new Error(
        `Expected phase "${phase}" in ${JSON.stringify(this.getState())}`,
      );
    });
  }

  async waitUntilSynced(): Promise<void> {
    await waitUntil(
      () =>
        this.getState().phase === 'synced' &&
        this.getState().pendingCount === 0,
    );
  }

  signIn(email: string): Promise<void> {
    return this.services.sync.signIn({
      action: 'signIn',
      email,
      password: ACCOUNT_PASSWORD,
    });
  }

  async createAccount(email: string): Promise<void> {
    await this.services.sync.signIn({
      action: 'createAccount',
      email,
      password: ACCOUNT_PASSWORD,
    });
    await this.waitForPhase('needsNewPassphrase');
    await this.services.sync.replacePassphrase(PASSPHRASE);
    await this.waitUntilSynced();
  }

  async joinAccount(email: string): Promise<void> {
    await this.signIn(email);
    await this.waitForPhase('needsPassphrase');
    await this.services.sync.unlockWithPassphrase(PASSPHRASE);
    await this.waitUntilSynced();
  }

  setOnline(isOnline: boolean): void {
    this.platform.controls.setNetworkConnected(isOnline);
  }

  async addHost(name: string): Promise<string> {
    return (await seedHosts(this.services, [{ name }]))[name];
  }

  /** `clockSkewMs` is how far this device's clock is ahead at the time of the edit. */
  renameHost(hostId: string, name: string, clockSkewMs = 0): Promise<void> {
    const { collection } = this.services.hosts;
    return collection.saveRecord({
      ...collection.getRecord(hostId),
      name,
      updatedAt: Date.now() + clockSkewMs,
    });
  }

  listHostNames(): string[] {
    return this.services.hosts.collection
      .listRecords()
      .map(host => host.name)
      .sort();
  }

  async waitForHostNames(names: string[]): Promise<void> {
    await waitUntil(() => this.listHostNames().join() === names.join(), {
      description: `host names [${names}]`,
    });
  }
}
