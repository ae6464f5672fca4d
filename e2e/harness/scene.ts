import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { DeviceState } from '../../dev/preview/deviceState.ts';
import type { DemoData } from '../../server/dev/demo/demoData.ts';
import type { AppOptions, TestFixtures } from './fixtures.ts';

const SCENES_URL = new URL('../scenes/', import.meta.url);

export interface SceneContext extends Pick<TestFixtures, 'server' | 'readEmailedCode' | 'setTime'> {
  demo: DemoData;
}

/** A screen, sheet or dialog, and how to reach it. Each run has its own copy of the demo data. */
export interface Scene {
  /** In kebab case: it names the screenshot files. */
  name: string;
  /** A demo member, Sofia by default. `null` is signed out. */
  member?: keyof DemoData['members'] | null;
  path?: string | ((demo: DemoData) => string);
  device?: Partial<DeviceState>;
  /** Opens `path` on the server's origin at desktop size, as for the admin console. */
  isWebPage?: boolean;
  /** Adds data with factories. The options that it returns, such as `member` or `path`, override the scene's. */
  setUp?: (context: SceneContext) => Promise<AppOptions | void>;
  steps?: (page: Page, context: SceneContext) => Promise<unknown>;
  /** An element that is visible once the scene has loaded. */
  ready: (page: Page) => Locator;
  /**
   * Also captures the loading, error and offline states. `true` delays or fails every read but the account and the
   * rules. A pattern selects API paths, for a scene whose `steps` need the other reads.
   */
  loadsData?: boolean | RegExp;
  /** Also captures the scene as a new member in a city without places. */
  hasEmptyState?: boolean;
}

/** Collects the `scenes` export of each file in e2e/scenes, and prefixes each name with `<file name>/`. */
export async function loadScenes(): Promise<Scene[]> {
  const fileNames = readdirSync(SCENES_URL).filter((fileName) => fileName.endsWith('.ts'));
  const allScenes: Scene[] = [];
  for (const fileName of fileNames) {
    const { scenes } = (await import(new URL(fileName, SCENES_URL).href)) as { scenes: Scene[] };
    allScenes.push(...scenes.map((scene) => ({ ...scene, name: `${path.parse(fileName).name}/${scene.name}` })));
  }
  return allScenes;
}
