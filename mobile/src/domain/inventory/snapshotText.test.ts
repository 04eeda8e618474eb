import { EMPTY_SNAPSHOT } from './snapshot';
import { parseSnapshot } from './snapshotText';
import { buildAttachment, buildInventory } from '../../../test/buildInventory';

function buildSnapshot(attachment = buildAttachment()) {
  const inventory = buildInventory(
    { type: 'setPaintsOwned', paintIds: ['red'], owned: true },
    { type: 'createModels', models: [{ id: 'spitfire', name: 'Spitfire' }] },
    { type: 'saveAttachments', attachments: [attachment] },
  );
  return { ...EMPTY_SNAPSHOT, inventory };
}

function parseContent(content: string) {
  return parseSnapshot({ content, patches: [] });
}

describe('parseSnapshot', () => {
  it('returns the snapshot that was serialized', async () => {
    const snapshot = buildSnapshot();

    expect(await parseContent(JSON.stringify(snapshot))).toEqual({
      status: 'valid',
      value: { snapshot, isMigrated: false },
    });
  });

  it('reports a higher formatVersion as newerFormat', async () => {
    expect(await parseContent('{"formatVersion":99}')).toEqual({ status: 'newerFormat' });
  });

  it.each(['', '{"formatVersion":1,"inven', '{"formatVersion":1}', 'null'])(
    'reports %j as unreadable',
    async text => {
      expect(await parseContent(text)).toMatchObject({ status: 'unreadable' });
    },
  );

  it.each([{ models: [] }, { models: { spitfire: {} } }, { stashPaintIds: [1] }])(
    'reports an inventory with %j as unreadable',
    async fields => {
      const snapshot = { ...EMPTY_SNAPSHOT, inventory: { ...buildInventory(), ...fields } };

      expect(await parseContent(JSON.stringify(snapshot))).toMatchObject({ status: 'unreadable' });
    },
  );

  it('rejects a drivePath outside the app directory', async () => {
    const snapshot = buildSnapshot(buildAttachment({ drivePath: '/../taxes.pdf' }));

    expect(await parseContent(JSON.stringify(snapshot))).toMatchObject({ status: 'unreadable' });
  });
});
