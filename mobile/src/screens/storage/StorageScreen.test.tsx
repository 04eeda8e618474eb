import { act, screen } from '@testing-library/react-native';

import { buildAttachment } from '../../../test/buildInventory';
import { CREATE_MODEL } from '../../../test/createTestDevice';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';

async function renderAfterUpload(httpStatus: number) {
  const { accountServices, adapters } = await renderScreen('Storage', { edits: [CREATE_MODEL] });
  const { attachments, inventory } = accountServices;
  adapters.fileTransfer.uploadFile.mockResolvedValue(httpStatus);
  await act(async () => {
    const { file } = await attachments.importFile({
      uri: adapters.blobStore.createTemporaryFile('content'),
      fileName: 'plan.pdf',
    });
    await inventory.dispatchEdit([
      { type: 'saveAttachments', attachments: [buildAttachment(file)] },
    ]);
    await attachments.processDueUploads();
  });
}

describe('StorageScreen', () => {
  it('shows the next try of a waiting file', async () => {
    await renderAfterUpload(503);

    expect(await screen.findByText('Next try in a minute')).toBeOnTheScreen();
  });

  it('shows the cause of a failed file', async () => {
    await renderAfterUpload(413);

    expect(await screen.findByText(/Your Tinlet storage is full/)).toBeOnTheScreen();
  });

  it('no longer lists a discarded file', async () => {
    await renderAfterUpload(413);

    await pressControl('Discard');
    await pressControl('Stop copying');

    expect(await screen.findByText('No files are waiting to be copied')).toBeOnTheScreen();
  });
});
