import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The directory is full, unmounted or otherwise unusable. */
export class StorageError extends Error {}

function throwStorageError(cause: unknown): never {
  throw new StorageError(`MEDIA_DIRECTORY is unusable: ${String(cause)}`);
}

/** Files in a directory that all instances share. File names come from the server, never from a client. */
export class FileStorage {
  constructor(private readonly rootDirectory: string) {}

  /** Shards by the first two characters, which keeps directories small. */
  getFilePath(fileName: string): string {
    return path.resolve(this.rootDirectory, fileName.slice(0, 2), fileName);
  }

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    const filePath = this.getFilePath(fileName);
    await mkdir(path.dirname(filePath), { recursive: true }).catch(throwStorageError);
    await writeFile(filePath, content).catch(throwStorageError);
  }

  /** Returns undefined if the file does not exist. */
  readFile(fileName: string): Promise<Buffer | undefined> {
    return readFile(this.getFilePath(fileName)).catch((error: unknown) =>
      (error as NodeJS.ErrnoException).code === 'ENOENT' ? undefined : throwStorageError(error),
    );
  }

  deleteFile(fileName: string): Promise<void> {
    return rm(this.getFilePath(fileName), { force: true }).catch(throwStorageError);
  }
}
