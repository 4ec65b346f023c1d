import { join } from 'node:path';
import { FileStore as TusFileStore } from '@tus/file-store';
import { ERRORS, Upload } from '@tus/server';
import { FILE_LIFETIME_MS } from '#contract/http';
import { scheduleExpiry } from '../expiry';
import type { Services } from '../services';
import { remove, statIfPresent, unless } from './disk';

/** The tus store. A finished upload moves to the file store under the same key, and still answers here. */
export class UploadStore extends TusFileStore {
  constructor(private readonly services: Services) {
    super({ directory: services.folder.uploads });
    // A length is needed up front, to check the disk.
    this.extensions = ['creation', 'creation-with-upload', 'termination'];
  }

  override async create(upload: Upload): Promise<Upload> {
    const isRepeat = (await this.configstore.get(upload.id)) ?? (await this.services.files.find(upload.id));
    // Clients put file names in the metadata, so it is not kept.
    upload.metadata = undefined;
    return isRepeat ? upload : super.create(upload);
  }

  /** Also completes an upload whose last byte arrived just before a crash. */
  override async getUpload(id: string): Promise<Upload> {
    const stats = await statIfPresent(join(this.directory, id));
    if (stats && stats.mtimeMs > Date.now() - FILE_LIFETIME_MS) {
      const upload = await super.getUpload(id);
      if (upload.offset === upload.size) await this.finish(id);
      return upload;
    }
    const file = await this.services.files.find(id);
    if (!file) throw ERRORS.FILE_NOT_FOUND;
    return new Upload({ id, size: file.size, offset: file.size });
  }

  async finish(id: string): Promise<void> {
    await unless('ENOENT', this.services.files.adopt(join(this.directory, id), id));
    await this.configstore.delete(id);
    await scheduleExpiry(this.services, { fileKeys: [id] });
  }

  override async remove(id: string): Promise<void> {
    await remove(join(this.directory, id));
    await this.configstore.delete(id);
    await this.services.files.delete(id);
  }
}
