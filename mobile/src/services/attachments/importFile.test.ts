import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice } from '../../../test/createTestDevice';

describe('importFile', () => {
  it('re-encodes a photo as a JPEG of at most 2048 px', async () => {
    const device = createTestDevice(createFakeSyncServer());

    const { fileName } = await device.attachFile({ fileName: 'cockpit.heic' });

    expect(fileName).toBe('cockpit.jpg');
    expect(device.adapters.imageProcessor.encodeJpeg).toHaveBeenCalledWith(
      expect.any(String),
      2048,
    );
  });

  it("deletes the picker's copy of a photo", async () => {
    const device = createTestDevice(createFakeSyncServer());

    await device.attachFile({ fileName: 'cockpit.heic', content: 'original' });

    expect(Array.from(device.adapters.blobStore.files.values())).not.toContain('original');
  });

  it.each([
    [0, 'empty'],
    [250_000_001, 'tooLarge'],
  ])('leaves no copy of a file of %i bytes', async (byteCount, expectedStatus) => {
    const { adapters, attachments } = createTestDevice(createFakeSyncServer());
    const { blobStore } = adapters;
    jest.spyOn(blobStore, 'inspectFile').mockResolvedValue({ contentHash: 'hash', byteCount });

    const { status } = await attachments.importFile({
      uri: blobStore.createTemporaryFile(''),
      fileName: 'hull.stl',
    });

    expect([status, blobStore.files.size]).toEqual([expectedStatus, 0]);
  });

  it('leaves no upload and no file when the disk is full', async () => {
    const device = createTestDevice(createFakeSyncServer());
    jest.spyOn(device.adapters.blobStore, 'storeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(device.attachFile()).rejects.toThrow('ENOSPC');
    expect(device.attachments.store.getState().uploads).toEqual({});
    expect(device.adapters.blobStore.files.size).toBe(0);
  });
});
