import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files in a directory that all instances share. File names come from the server, never from a client. */
export class FileStorage {
  constructor(private readonly rootDirectory: string) {}

  /** Shards by the first two characters, which keeps directories small. */
  getFilePath(fileName: string): string {
    return path.resolve(this.rootDirectory, fileName.slice(0, 2), fileName);
  }

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    const filePath = this.getFilePath(fileName);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }

  /** Returns undefined if the file does not exist. */
  async readFile(fileName: string): Promise<Buffer | undefined> {
    try {
      return await readFile(this.getFilePath(fileName));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
      throw error;
    }
  }

  deleteFile(fileName: string): Promise<void> {
    return rm(this.getFilePath(fileName), { force: true });
  }
}
