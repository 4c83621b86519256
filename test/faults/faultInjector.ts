import type { AppProcess } from '../fakes/appProcess';
import type { FakeDevice } from '../fakes/fakeDevice';

export const FAULT_KINDS = ['one failure', 'persistent failure', 'process death'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

/**
 * Divides the device's storage and file operations into steps, and injects a fault before one of them.
 * Each key of a `multiSet` or `multiRemove` is a step, as on iOS, and so is each half of a file write.
 */
export class FaultInjector {
  /** Describes the step that received the fault; null if the action had fewer steps. */
  faultedStep: string | null = null;
  private stepCount = 0;

  constructor(
    device: FakeDevice,
    private readonly appProcess: AppProcess,
    private readonly fault: { kind: FaultKind; stepIndex: number },
  ) {
    this.interceptStorage(device);
    this.interceptFileQueries(device);
    this.interceptFileWrites(device);
  }

  restoreOperations(): void {
    jest.restoreAllMocks();
  }

  private async runStep<Result>(
    description: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const { kind, stepIndex } = this.fault;
    const index = this.stepCount++;
    if (index < stepIndex || (index > stepIndex && kind === 'one failure')) return operation();

    this.faultedStep ??= `step ${index}, ${description}`;
    if (kind !== 'process death') throw new Error(`Injected failure of ${description}`);
    this.appProcess.killProcess();
    return new Promise(() => undefined);
  }

  private interceptStorage({ storage }: FakeDevice): void {
    jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
      for (const [key, value] of entries) {
        await this.runStep(`set ${key}`, () => storage.values.set(key, value));
      }
    });
    jest.spyOn(storage, 'multiRemove').mockImplementation(async (keys) => {
      for (const key of keys) await this.runStep(`remove ${key}`, () => storage.values.delete(key));
    });
  }

  private interceptFileQueries({ files }: FakeDevice): void {
    const { getSizeBytes, getFreeBytes, openReader } = files;
    jest
      .spyOn(files, 'getSizeBytes')
      .mockImplementation((uri) => this.runStep(`measure ${uri}`, () => getSizeBytes.call(files, uri)));
    jest
      .spyOn(files, 'getFreeBytes')
      .mockImplementation(() => this.runStep('measure free space', () => getFreeBytes.call(files)));
    jest.spyOn(files, 'openReader').mockImplementation(async (uri) => {
      const reader = await this.runStep(`open ${uri}`, () => openReader.call(files, uri));
      return {
        ...reader,
        read: (offset, length) => this.runStep(`read ${uri}`, () => reader.read(offset, length)),
      };
    });
  }

  private interceptFileWrites({ files }: FakeDevice): void {
    const { copyFile, deleteFile, openWriter } = files;
    jest
      .spyOn(files, 'deleteFile')
      .mockImplementation((uri) => this.runStep(`delete ${uri}`, () => deleteFile.call(files, uri)));
    jest.spyOn(files, 'copyFile').mockImplementation(async (sourceUri, uri) => {
      await this.runStep(`begin the copy to ${uri}`, () => files.contents.set(uri, new Uint8Array(8)));
      await this.runStep(`finish the copy to ${uri}`, () => copyFile.call(files, sourceUri, uri));
    });
    jest.spyOn(files, 'openWriter').mockImplementation(async (uri) => {
      const writer = await this.runStep(`create ${uri}`, () => openWriter.call(files, uri));
      return {
        write: async (bytes) => {
          const middleOffset = Math.floor(bytes.length / 2);
          await this.runStep(`begin a write to ${uri}`, () => writer.write(bytes.subarray(0, middleOffset)));
          await this.runStep(`finish a write to ${uri}`, () => writer.write(bytes.subarray(middleOffset)));
        },
        close: () => this.runStep(`close ${uri}`, () => writer.close()),
      };
    });
  }
}
