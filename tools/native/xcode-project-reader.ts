import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';

export interface XcodeTarget {
  name: string;
  /** The target that embeds this one. */
  parentName: string | null;
  /** Of the Release configuration. */
  buildSettings: Record<string, unknown>;
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  /** The files that Xcode compiles or bundles. */
  filePaths: string[];
}

/** The fields that are read from the objects of a `project.pbxproj`. Lists hold object ids. */
interface ProjectObject {
  isa: string;
  name: string;
  path: string;
  target: string;
  fileRef: string;
  productReference: string;
  buildConfigurationList: string;
  buildSettings: Record<string, string | number | undefined>;
  buildConfigurations?: string[];
  buildPhases?: string[];
  files?: string[];
  fileSystemSynchronizedGroups?: string[];
  exceptions?: string[];
  membershipExceptions: string[];
}

/** Reads the project that `expo prebuild` generated in `projectDirectory`. */
export class XcodeProjectReader {
  private readonly objects: Record<string, ProjectObject>;

  constructor(private readonly projectDirectory: string) {
    const text = readFileSync(this.resolveIosPath('SleepHome.xcodeproj/project.pbxproj'), 'utf8');
    this.objects = parseProject(text).objects as unknown as Record<string, ProjectObject>;
  }

  listTargets(): XcodeTarget[] {
    const targets = this.listObjects('PBXNativeTarget');
    return targets.map((target) => {
      const { buildConfigurations } = this.getObject(target.buildConfigurationList);
      const buildSettings =
        this.getObjects(buildConfigurations).find(({ name }) => name === 'Release')
          ?.buildSettings ?? {};
      const product = this.getObject(target.productReference);
      const parent = targets.find((other) =>
        this.listPhaseFiles(other, 'PBXCopyFilesBuildPhase').includes(product),
      );
      return {
        name: target.name,
        parentName: parent?.name ?? null,
        buildSettings,
        infoPlist: this.readPlist(buildSettings.INFOPLIST_FILE),
        entitlements: this.readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
        filePaths: [...this.listExplicitPaths(target), ...this.listSynchronizedPaths(target)],
      };
    });
  }

  private listExplicitPaths(target: ProjectObject): string[] {
    return ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
      .flatMap((phaseType) => this.listPhaseFiles(target, phaseType))
      .map((file) => this.resolveIosPath(file.path));
  }

  /** An exception removes a file from a target that has the group, and adds it to any other. */
  private listSynchronizedPaths(target: ProjectObject): string[] {
    return this.listObjects('PBXFileSystemSynchronizedRootGroup').flatMap((group) => {
      const directory = path.join(this.projectDirectory, 'targets', group.path);
      const exceptionPaths = this.getObjects(group.exceptions)
        .filter((exception) => this.getObject(exception.target) === target)
        .flatMap((exception) => exception.membershipExceptions)
        .map((relativePath) => path.join(directory, relativePath));
      return this.getObjects(target.fileSystemSynchronizedGroups).includes(group)
        ? listFilePaths(directory).filter((filePath) => !exceptionPaths.includes(filePath))
        : exceptionPaths;
    });
  }

  private listPhaseFiles(target: ProjectObject, phaseType: string): ProjectObject[] {
    return this.getObjects(target.buildPhases)
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files }) => this.getObjects(files))
      .map(({ fileRef }) => this.getObject(fileRef));
  }

  private readPlist(relativePath: string | number | undefined): Record<string, unknown> {
    if (relativePath === undefined) return {};
    const text = readFileSync(this.resolveIosPath(String(relativePath)), 'utf8');
    return parsePlist(text) as Record<string, unknown>;
  }

  private resolveIosPath(relativePath: string): string {
    return path.join(this.projectDirectory, 'ios', relativePath);
  }

  private listObjects(type: string): ProjectObject[] {
    return Object.values(this.objects).filter(({ isa }) => isa === type);
  }

  private getObjects(ids: readonly string[] = []): ProjectObject[] {
    return ids.map((id) => this.getObject(id));
  }

  private getObject(id: string): ProjectObject {
    const object = this.objects[id];
    if (!object) throw new RangeError(`The Xcode project has no object with id "${id}".`);
    return object;
  }
}

export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((relativePath) =>
    path.join(directory, relativePath),
  );
}
