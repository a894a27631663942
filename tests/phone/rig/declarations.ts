// What each library's native side offers, read from its own specs and sources.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn, ROOT } from '../../../scripts/project';
import type { Contract } from './bridge';
import type { Platform } from './phone';

const known = new Map<string, Set<string>>();

function namesIn(path: string, files: RegExp, patterns: RegExp[]): Set<string> {
  const key = [path, files, ...patterns].join();
  if (!known.has(key)) {
    const full = join(ROOT, path);
    const paths = statSync(full).isFile() ? [full] : filesIn(full).map((file) => join(full, file));
    const source = paths
      .filter((file) => files.test(file))
      .map((file) => readFileSync(file, 'utf8'))
      .join('\n');
    const matches = patterns.flatMap((pattern) => [...source.matchAll(pattern)]);
    known.set(key, new Set(matches.map((match) => match[1]!)));
  }
  return known.get(key)!;
}

/** The members of a Turbo Module, from the spec that its native code is generated from. */
export function turboSpec(file: string): Set<string> {
  return namesIn(`node_modules/${file}`, /./, [/^ {2}(?:readonly |\+)?(\w+)\??[:(<]/gm]);
}

function expoSources(folder: string, platform: Platform, patterns: RegExp[]): Set<string> {
  const sources = platform === 'ios' ? 'ios' : 'android/src';
  return namesIn(`${folder}/${sources}`, /(?<!Tests?|Spec)\.(swift|kt)$/, patterns);
}

/** The functions, properties and classes in an Expo package's Swift or Kotlin. */
export function expoDefinition(folder: string, platform: Platform): Contract {
  const properties = expoSources(folder, platform, [
    /(?:Property|Constant)(?:<.*>)?\(\s*"(\w+)"/g,
    /@JS\b(?:\s+@\w+)*\s+(?:\w+ )*?(?:va[rl]|let) (\w+)/g,
  ]);
  const others = expoSources(folder, platform, [
    /(?:Function|Class)(?:<.*>)?\(\s*"(\w+)"/g,
    /@JS\b[^{]*?\bfunc? (\w+)/g,
    /\bClass\((\w+)(?:\.self|::class)/g,
    /\bclass (\w+)\b.*: Shared(?:Object|Ref)/g,
    /@ExpoSharedObject\b[^{]*?\bclass (\w+)/g,
  ]);
  return { declared: new Set([...properties, ...others]), properties };
}

export function expoViewProps(folder: string, platform: Platform): Set<string> {
  return expoSources(folder, platform, [/\bProp(?:<.*>)?\(\s*"(\w+)"/g]);
}

/** The members that a Nitro object registers in its generated C++. */
export function nitroSpec(library: string, name: string): Contract {
  const file = `node_modules/${library}/nitrogen/generated/shared/c++/Hybrid${name}Spec.cpp`;
  return {
    declared: new Set([...namesIn(file, /./, [/registerHybrid\w+\("(\w+)"/g]), 'dispose']),
    properties: namesIn(file, /./, [/registerHybridGetter\("(\w+)"/g]),
  };
}
