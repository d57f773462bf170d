import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { findCapabilityViolations } from './find-capability-violations';
import { reportViolations } from './report-violations';
import {
  createTemporaryDirectory,
  EXAMPLE_SETTINGS,
  REPOSITORY_DIRECTORY,
  runExpo,
} from './run-expo';
import { listFilePaths, XcodeProjectReader, type XcodeTarget } from './xcode-project-reader';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];
const APP_TARGET_NAME = 'SleepHome';
const { APP_BUNDLE_ID, APPLE_TEAM_ID } = EXAMPLE_SETTINGS;
const IOS_SETTINGS = { IPHONEOS_DEPLOYMENT_TARGET: '26.1' };
const WATCHOS_SETTINGS = { SDKROOT: 'watchos', WATCHOS_DEPLOYMENT_TARGET: '26.0' };

interface ExpectedTarget extends Pick<XcodeTarget, 'name' | 'parentName'> {
  bundleIdSuffix: string;
  buildSettings: Record<string, string>;
}

const EXPECTED_TARGETS: readonly ExpectedTarget[] = [
  {
    name: APP_TARGET_NAME,
    parentName: null,
    bundleIdSuffix: '',
    buildSettings: { ...IOS_SETTINGS, SOURCEMAP_FILE: '$(DERIVED_FILE_DIR)/main.jsbundle.map' },
  },
  {
    name: 'widget',
    parentName: APP_TARGET_NAME,
    bundleIdSuffix: '.widget',
    buildSettings: IOS_SETTINGS,
  },
  {
    name: 'watch',
    parentName: APP_TARGET_NAME,
    bundleIdSuffix: '.watch',
    buildSettings: {
      ...WATCHOS_SETTINGS,
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: APP_BUNDLE_ID,
    },
  },
  {
    name: 'watchcomplication',
    parentName: 'watch',
    bundleIdSuffix: '.watch.complication',
    buildSettings: WATCHOS_SETTINGS,
  },
];

interface LinkedModule {
  packageName: string;
  pods: { podspecDir: string }[];
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

/** Works on a copy, because prebuild writes to `ios/`, `targets/` and `package.json`. */
function generateProject(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo('expo', ['prebuild', '--platform', 'ios', '--no-install'], projectDirectory);
  return projectDirectory;
}

function resolveLinkedModule(projectDirectory: string): LinkedModule {
  const json = runExpo(
    'expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    projectDirectory,
  );
  const { modules } = JSON.parse(json) as { modules: LinkedModule[] };
  const linkedModule = modules.find(({ packageName }) => packageName === 'sleep-home');
  if (!linkedModule) throw new Error('modules/sleep-home is not autolinked.');
  return linkedModule;
}

function findSettingViolations(target: XcodeTarget, expected: ExpectedTarget): string[] {
  const actualValues: Record<string, unknown> = {
    ...target.buildSettings,
    parent: target.parentName,
  };
  const expectedValues = {
    ...expected.buildSettings,
    parent: expected.parentName,
    PRODUCT_BUNDLE_IDENTIFIER: APP_BUNDLE_ID + expected.bundleIdSuffix,
    DEVELOPMENT_TEAM: APPLE_TEAM_ID,
  };
  return Object.entries(expectedValues)
    .filter(([key, value]) => String(actualValues[key]) !== String(value))
    .map(([key, value]) => `${key} is ${String(actualValues[key])}, expected ${String(value)}`);
}

function findCodeViolations(target: XcodeTarget, linkedModules: readonly LinkedModule[]): string[] {
  const podPaths = linkedModules
    .flatMap(({ pods }) => pods)
    .flatMap((pod) => listFilePaths(pod.podspecDir));
  const swiftSource = [...target.filePaths, ...podPaths]
    .filter((filePath) => filePath.endsWith('.swift'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
  const classNames = linkedModules.flatMap(({ modules, appDelegateSubscribers }) => [
    ...modules.map((module) => module.class),
    ...appDelegateSubscribers,
  ]);
  const missingDeclarations = ['@main', ...classNames.map((name) => `class ${name}:`)].filter(
    (declaration) => !swiftSource.includes(declaration),
  );
  return [
    ...missingDeclarations.map((declaration) => `no compiled file contains "${declaration}"`),
    ...findCapabilityViolations(target, swiftSource, `group.${APP_BUNDLE_ID}`),
  ];
}

function findProjectViolations(projectDirectory: string): string[] {
  const targets = new XcodeProjectReader(projectDirectory).listTargets();
  const linkedModule = resolveLinkedModule(projectDirectory);
  const violations = EXPECTED_TARGETS.flatMap((expected) => {
    const target = targets.find(({ name }) => name === expected.name);
    if (!target) return [`${expected.name}: the target is missing.`];
    return [
      ...findSettingViolations(target, expected),
      ...findCodeViolations(target, target.name === APP_TARGET_NAME ? [linkedModule] : []),
    ].map((violation) => `${target.name}: ${violation}.`);
  });
  if (targets.length > EXPECTED_TARGETS.length) {
    violations.push(
      `The project has ${targets.length} targets, expected ${EXPECTED_TARGETS.length}.`,
    );
  }
  return violations;
}

reportViolations(
  findProjectViolations(generateProject()),
  `All ${EXPECTED_TARGETS.length} targets are embedded and configured for their code.`,
);
