import { existsSync, promises as fs } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/device/fileStore';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  async function prepareTarget(relativePath: string) {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  async function prepareNewTarget(relativePath: string) {
    if (existsSync(resolvePath(relativePath))) throw new Error(`targetPath=${relativePath} exists`);
    return prepareTarget(relativePath);
  }

  return {
    getUri: (file) => pathToFileURL(resolvePath(file)).href,
    exists: async (file) => existsSync(resolvePath(file)),
    getSizeBytes: async (file) => (await fs.stat(resolvePath(file))).size,
    async listDirectory(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      return Promise.all(
        (await fs.readdir(resolvePath(directory))).map(async (name) => {
          const stats = await fs.stat(resolvePath(`${directory}/${name}`));
          const isDirectory = stats.isDirectory();
          return {
            name,
            isDirectory,
            sizeBytes: isDirectory ? 0 : stats.size,
            modifiedAtMs: stats.mtimeMs,
          };
        }),
      );
    },
    listNames: async (directory) =>
      existsSync(resolvePath(directory)) ? fs.readdir(resolvePath(directory)) : [],
    readBytes: async (file) => new Uint8Array(await fs.readFile(resolvePath(file))),
    readText: (file) => fs.readFile(resolvePath(file), 'utf8'),
    readBase64: (file) => fs.readFile(resolvePath(file), 'base64'),
    writeBytes: async (file, bytes) => fs.writeFile(await prepareTarget(file), bytes),
    writeText: async (file, text) => fs.writeFile(await prepareTarget(file), text),
    writeBase64: async (file, base64) => fs.writeFile(await prepareTarget(file), base64, 'base64'),
    copy: async (source, target) =>
      fs.cp(resolvePath(source), await prepareNewTarget(target), { recursive: true }),
    move: async (source, target) => fs.rename(resolvePath(source), await prepareNewTarget(target)),
    delete: (file) => fs.rm(resolvePath(file), { recursive: true, force: true }),
    getFreeBytes: async () => 64 * 1024 ** 3,
  };
}
