import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Rolldown } from 'vite';
import { createEmitter } from '../../../src/utils/emitter';
import { CACHE_DIRECTORY, createViteConfig } from './viteConfig';

/** Lasts as long as the process, so that concurrent runs do not replace each other's bundle. */
export function createBuildDirectory(): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const directory = mkdtempSync(path.join(CACHE_DIRECTORY, 'preview-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function buildPreview(buildDirectory: string): Promise<void> {
  const { build } = await import('vite');
  await build(createViteConfig(buildDirectory));
}

/** Rebuilds when a source file changes. After the first build, resolves to a subscribe function. */
export async function watchPreview(buildDirectory: string) {
  const builds = createEmitter();
  const { build, mergeConfig } = await import('vite');
  const watcher = (await build(
    mergeConfig(createViteConfig(buildDirectory), {
      build: { watch: {}, sourcemap: true },
    }),
  )) as Rolldown.RolldownWatcher;
  await new Promise<void>((resolve, reject) => {
    watcher.on('event', event => {
      if (event.code === 'BUNDLE_END') {
        builds.emit();
        resolve();
      } else if (event.code === 'ERROR') {
        reject(new Error('The preview did not build'));
      }
    });
  });
  return builds.subscribe;
}
