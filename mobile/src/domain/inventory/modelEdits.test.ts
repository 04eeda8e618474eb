import { getDiaryEntries, getModels } from './selectors';
import { buildInventory } from '../../../test/buildInventory';

const modelId = 'spitfire';
const createModel = { type: 'createModels', models: [{ id: modelId, name: 'Spitfire' }] };
const deleteModel = { type: 'deleteModel', modelId };
const addTodo = { type: 'addTodoItem', item: { id: 'mask', modelId, text: 'Mask the canopy' } };

function setNotes(notes, previousNotes = '') {
  return { type: 'setModelNotes', modelId, notes, previousNotes };
}

function saveEntry(text, previousText = '') {
  const entry = { id: 'entry', modelId, date: '2027-01-01', text };
  return { type: 'saveDiaryEntry', entry, previousText };
}

describe('models', () => {
  it('keeps the changes to a model when createModels is applied again', () => {
    const rename = { type: 'updateModel', modelId, changes: { name: 'Seafire' } };

    const inventory = buildInventory(createModel, rename, createModel);

    expect(getModels(inventory)[0].name).toBe('Seafire');
  });

  it('hides a deleted model', () => {
    expect(getModels(buildInventory(createModel, deleteModel))).toEqual([]);
  });

  it.each([setNotes('Note'), saveEntry('Primed'), addTodo])('undeletes a model on $type', edit => {
    expect(getModels(buildInventory(createModel, deleteModel, edit))).toHaveLength(1);
  });

  it('keeps both versions of concurrently edited notes', () => {
    const inventory = buildInventory(createModel, setNotes('Phone'), setNotes('Tablet'));

    expect(getModels(inventory)[0].notes).toMatch(/Phone[^]*Tablet/);
  });
});

describe('diary entries', () => {
  it('replaces the text that previousText names', () => {
    const inventory = buildInventory(
      createModel,
      saveEntry('Primed'),
      saveEntry('Sanded', 'Primed'),
    );

    expect(getDiaryEntries(inventory, modelId)).toMatchObject([{ text: 'Sanded' }]);
  });

  it('keeps both versions of a concurrently edited text', () => {
    const inventory = buildInventory(createModel, saveEntry('Phone'), saveEntry('Tablet'));

    expect(getDiaryEntries(inventory, modelId)[0].text).toMatch(/Phone[^]*Tablet/);
  });
});
