import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MODULES = [
  { packageName: 'android-audio', className: 'app.hourcall.audio.AndroidAudioModule' },
  { packageName: 'android-background', className: 'app.hourcall.background.AndroidBackgroundModule' },
];

function getModulePath(packageName: string, relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, 'modules', packageName, relativePath);
}

function getClassPath(packageName: string, className: string): string {
  return getModulePath(packageName, `android/src/main/java/${className.replaceAll('.', '/')}.kt`);
}

/** Throws if there is no match, because two empty lists would compare as equal. */
function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map(([, capture = '']) => capture);
  if (captures.length === 0) throw new Error(`pattern ${pattern} has no match in text`);
  return captures.sort();
}

describe('autolinking', () => {
  it('resolves both modules', () => {
    const scriptPath = require.resolve('expo/bin/autolinking');
    const output = execFileSync(
      process.execPath,
      [scriptPath, 'resolve', '--platform', 'android', '--json'],
      {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
      },
    );

    const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);

    expect(modules.filter(({ packageName }) => packageName.startsWith('android-'))).toMatchObject([
      { projects: [{ modules: [{ classifier: 'app.hourcall.audio.AndroidAudioModule' }] }] },
      { projects: [{ modules: [{ classifier: 'app.hourcall.background.AndroidBackgroundModule' }] }] },
    ]);
  });
});

// No compiler checks the names that cross between Kotlin, TypeScript and the manifest.
describe.each(MODULES)('$packageName', ({ packageName, className }) => {
  const kotlinSource = readFileSync(getClassPath(packageName, className), 'utf8');
  const typeScriptSource = readFileSync(getModulePath(packageName, 'index.ts'), 'utf8');

  it('is loaded by the name that its Kotlin registers', () => {
    expect(listCaptures(typeScriptSource, /requireOptionalNativeModule<\w+>\('(\w+)'\)/g)).toEqual(
      listCaptures(kotlinSource, /\bName\("(\w+)"\)/g),
    );
  });

  it('declares the functions that its Kotlin defines', () => {
    const declaredNames = listCaptures(typeScriptSource, /^ {2}(?!addListener|on[A-Z])(\w+)\(/gm);

    expect(declaredNames).toEqual(listCaptures(kotlinSource, /Function\("(\w+)"\)/g));
  });

  it('declares the events that its Kotlin sends', () => {
    const declaredNames = new Set(listCaptures(typeScriptSource, /\b(on[A-Z]\w+)/g));

    expect([...declaredNames]).toEqual(listCaptures(kotlinSource, /_EVENT = "(\w+)"/g));
  });
});

describe('the manifest of android-background', () => {
  it('names a receiver and a service that exist', () => {
    const manifest = readFileSync(
      getModulePath('android-background', 'android/src/main/AndroidManifest.xml'),
      'utf8',
    );

    const classNames = listCaptures(manifest, /android:name="(app\.hourcall\.[\w.]+)"/g);

    expect(
      classNames.filter((className) => existsSync(getClassPath('android-background', className))),
    ).toEqual(['app.hourcall.background.AnnouncementService', 'app.hourcall.background.EventReceiver']);
  });
});
