import { createAttachmentEdits } from './attachmentEdits';
import { buildAttachment } from '../../../test/buildInventory';

const COCKPIT = buildAttachment({ id: 'cockpit' });
const WING = buildAttachment({ id: 'wing' });

describe('createAttachmentEdits', () => {
  it('returns no edit for unchanged attachments', () => {
    expect(createAttachmentEdits([COCKPIT], [{ ...COCKPIT }])).toEqual([]);
  });

  it('saves a replaced attachment without removing its id', () => {
    const replacement = { ...COCKPIT, contentHash: 'b'.repeat(64) };

    expect(createAttachmentEdits([COCKPIT], [replacement])).toEqual([
      { type: 'saveAttachments', attachments: [replacement] },
    ]);
  });

  it('removes an attachment that the editor no longer holds', () => {
    expect(createAttachmentEdits([COCKPIT, WING], [WING])).toEqual([
      { type: 'removeAttachments', attachmentIds: ['cockpit'] },
    ]);
  });
});
