import type { App } from './app';

/** A real browser folder that the user grants. Only the system's dialogue is stood in for. */
export async function grantDeviceFolder(app: App) {
  const { page } = app;
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('Papers', {
      create: true,
    });
    window.showDirectoryPicker = async () => folder;
  });
  await app.tap('Add a folder');

  return {
    put: (path: string, bytes: Uint8Array) =>
      page.evaluate(
        async ([path, base64]) => {
          const names = ['Papers', ...path.split('/')];
          let folder = await navigator.storage.getDirectory();
          for (const name of names.slice(0, -1))
            folder = await folder.getDirectoryHandle(name, { create: true });
          const stream = await (await folder.getFileHandle(names.at(-1), { create: true })).createWritable();
          await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
          await stream.close();
        },
        [path, Buffer.from(bytes).toString('base64')],
      ),

    remove: (name: string) =>
      page.evaluate(async (name) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('Papers');
        await folder.removeEntry(name, { recursive: true });
      }, name),

    names: () =>
      page.evaluate(async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('Papers');
        return (await Array.fromAsync(folder.keys())).sort();
      }),

    /** As the browser does after a restart: the folder is shut until the user allows it again. */
    lapse: () =>
      page.evaluate(() => {
        const { prototype } = FileSystemDirectoryHandle;
        const { values } = prototype;
        prototype.values = function () {
          if (this.name === 'Papers') throw new DOMException('Not allowed', 'NotAllowedError');
          return values.call(this);
        };
        prototype.requestPermission = async () => {
          prototype.values = values;
          return 'granted';
        };
      }),
  };
}
