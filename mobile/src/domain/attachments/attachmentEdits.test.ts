import { createAttachmentEdits } from './attachmentEdits';
import { buildAttachment } from '../../../test/buildInventory';

const COCKPIT = buildAttachment({ id: 'cockpit' });
const WING = buildAttachment({ id: 'wing' });

describe('createAttachmentEdits', () => {
  it('returns no edit for unchanged attachments', () => {
    expect(createAttachmentEdits([COCKPIT], [{ ...COCKPIT }])).toEqual([]);
  });

  it('replaces an attachment whose draft has another file', () => {
    const replacement = { ...COCKPIT, drivePath: '/new.jpg', contentHash: 'b'.repeat(64) };

    expect(createAttachmentEdits([COCKPIT], [replacement])).toEqual([
      { type: 'replaceAttachment', attachment: replacement, expectedRevision: 0 },
    ]);
  });

  it('removes an attachment that the editor no longer holds', () => {
    expect(createAttachmentEdits([COCKPIT, WING], [WING])).toEqual([
      { type: 'removeAttachments', attachmentIds: ['cockpit'], expectedRevision: 0 },
    ]);
  });
});
