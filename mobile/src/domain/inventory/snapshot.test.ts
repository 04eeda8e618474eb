import { EMPTY_SNAPSHOT, parseSnapshot } from './snapshot';
import { buildAttachment, buildInventory } from '../../../test/buildInventory';

function buildSnapshot(attachment = buildAttachment()) {
  const inventory = buildInventory(
    { type: 'setPaintsOwned', paintIds: ['red'], owned: true },
    { type: 'createModels', models: [{ id: 'spitfire', name: 'Spitfire' }] },
    { type: 'saveAttachments', attachments: [attachment] },
  );
  return { ...EMPTY_SNAPSHOT, inventory };
}

describe('parseSnapshot', () => {
  it('returns the snapshot that was serialized', () => {
    const snapshot = buildSnapshot();

    expect(parseSnapshot(JSON.stringify(snapshot))).toEqual({ status: 'valid', value: snapshot });
  });

  it('reports a higher formatVersion as newerFormat', () => {
    expect(parseSnapshot('{"formatVersion":2}')).toEqual({ status: 'newerFormat' });
  });

  it.each(['', '{"formatVersion":1,"inven', '{"formatVersion":1}', 'null'])(
    'reports %j as unreadable',
    text => {
      expect(parseSnapshot(text)).toEqual({ status: 'unreadable' });
    },
  );

  it('rejects a drivePath outside the app directory', () => {
    const snapshot = buildSnapshot(buildAttachment({ drivePath: '/../taxes.pdf' }));

    expect(parseSnapshot(JSON.stringify(snapshot))).toEqual({ status: 'unreadable' });
  });
});
