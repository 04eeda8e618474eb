import { act, renderHook } from '@testing-library/react-native';

import { useAttachmentUri } from './useAttachmentUri';
import { createDeviceWithFile, createSyncedDevice } from '../../../test/fileScenarios';
import { AccountServicesContext, ServicesContext } from '../../store/services';

async function advanceMinutes(minuteCount: number) {
  for (let index = 0; index < minuteCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(60_000));
  }
}

/** The tablet shows an attachment whose file is only on the phone. */
async function renderUncopiedFile() {
  const { server, device: phone, file } = await createDeviceWithFile();
  await phone.syncInventory();
  const tablet = await createSyncedDevice(server);
  const hasFile = jest.spyOn(tablet.fileApi, 'hasFile');
  jest.useFakeTimers();
  const { result } = await renderHook(() => useAttachmentUri(file), {
    wrapper: ({ children }) => (
      <ServicesContext value={tablet}>
        <AccountServicesContext value={tablet}>{children}</AccountServicesContext>
      </ServicesContext>
    ),
  });
  return { phone, tablet, hasFile, result };
}

afterEach(() => jest.useRealTimers());

it('stops requesting a file that the server lacks', async () => {
  const { hasFile } = await renderUncopiedFile();

  await advanceMinutes(30);

  expect(hasFile).toHaveBeenCalledTimes(5);
});

it("downloads that file once the server's listing has it", async () => {
  const { phone, tablet, result } = await renderUncopiedFile();
  await advanceMinutes(30);
  await phone.attachments.processFiles();

  await act(tablet.attachments.checkServerCopies);
  await advanceMinutes(1);

  expect(tablet.adapters.blobStore.files.get(result.current.uri)).toBe('plan content');
});
