import type { InventoryEdit } from '@tinlet/mobile/src/domain/inventory/applyEdit';
import type { NewModel } from '@tinlet/mobile/src/domain/inventory/modelEdits';

import { FINISHED_MODELS } from './finishedModels';
import { createRequirement, createTamiyaRequirements, getTamiyaId } from './requirements';
import { SPITFIRE_PLAN } from './spitfirePlan';

export const SPITFIRE_ID = 'demo-spitfire';

const MODELS: NewModel[] = [
  {
    id: SPITFIRE_ID,
    name: 'Spitfire Mk.Vb',
    maker: 'Tamiya',
    kitNumber: '61033',
    scaleDenominator: 48,
    status: 'building',
    shop: {
      id: 'sprue-sparrow-hobbies',
      name: 'Sprue & Sparrow Hobbies',
      country: 'US',
      address: '14 Imaginary Avenue, Portland, OR 97205',
      websites: ['https://sprue-sparrow-hobbies.example'],
      phone: '+1 503 555 0114',
      hasWebshop: false,
      lat: 45.5202,
      lon: -122.6742,
    },
    purchaseDate: '2026-09-12',
    price: 27.5,
    currency: 'USD',
    notes: 'Day fighter scheme, spring 1942. Etched seat belts; drill out the exhaust stacks.',
    startDate: '2026-10-04',
    requirements: SPITFIRE_PLAN,
  },
  {
    id: 'demo-panther',
    name: 'Panther Ausf. D',
    maker: 'Meng',
    scaleDenominator: 35,
    requirements: createTamiyaRequirements({
      'xf-60': 'Base coat',
      'xf-61': 'Green bands',
      'xf-64': 'Brown bands',
      'xf-63': 'Tools',
      'xf-10': 'Tracks',
    }),
  },
  {
    id: 'demo-yamato',
    name: 'Yamato',
    maker: 'Tamiya',
    scaleDenominator: 350,
    requirements: createTamiyaRequirements({
      'xf-77': 'Superstructure',
      'xf-9': 'Lower hull',
      'xf-78': 'Deck',
      'xf-79': 'Linoleum',
      'x-12': 'Propellers',
      'xf-1': 'Funnel cap',
    }),
  },
  {
    id: 'demo-bf109',
    name: 'Bf 109 E-4',
    maker: 'Eduard',
    scaleDenominator: 48,
    requirements: [
      createRequirement('Cockpit', { standard: 'RLM 02' }),
      createRequirement(
        'Underside',
        { paintIds: [getTamiyaId('xf-23')], parts: 3 },
        { paintIds: [getTamiyaId('xf-2')] },
      ),
      createRequirement('Cowling', {
        paintIds: ['mr-hobby-mr-color/c4', 'mr-hobby-aqueous-hobby-color/h4'],
      }),
      createRequirement('Upper camouflage', { standard: 'RLM 71' }),
    ],
  },
  {
    id: 'demo-lotus',
    name: 'Lotus Super 7 Series II',
    maker: 'Tamiya',
    scaleDenominator: 24,
    status: 'finished',
    purchaseSource: 'Birthday present',
    requirements: createTamiyaRequirements({
      'x-5': 'Body',
      'x-8': 'Nose',
      'x-11': 'Side panels',
      'x-7': 'Seats',
    }),
  },
  {
    id: 'demo-phantom',
    name: 'F-4J Phantom II',
    maker: 'Hasegawa',
    scaleDenominator: 72,
    status: 'disposed',
  },
  {
    id: 'demo-mosquito',
    name: 'Mosquito FB Mk.VI',
    maker: 'Tamiya',
    scaleDenominator: 32,
    isOnWishlist: true,
  },
  ...FINISHED_MODELS,
];

const DIARY_TEXT_BY_DATE = {
  '2026-10-04': 'Washed the sprues and dry-fitted the wings. Hardly any gap.',
  '2026-10-18': 'Cockpit painted and given a dark wash. The etched belts took the whole evening.',
  '2026-11-02': 'Closed the fuselage and primed it. One seam behind the canopy needs another pass.',
};
const TODO_TEXTS = ['Fill the wing roots', 'Mask the canopy', 'Pre-shade the panel lines'];

export const MODEL_EDITS: InventoryEdit[] = [
  { type: 'createModels', models: MODELS },
  ...Object.entries(DIARY_TEXT_BY_DATE).map(([date, text]): InventoryEdit => ({
    type: 'saveDiaryEntry',
    entry: { id: `demo-entry-${date}`, modelId: SPITFIRE_ID, date, text },
    previousText: '',
  })),
  ...TODO_TEXTS.map((text, index): InventoryEdit => ({
    type: 'addTodoItem',
    item: { id: `demo-todo-${index}`, modelId: SPITFIRE_ID, text },
  })),
  {
    type: 'updateTodoItem',
    itemId: 'demo-todo-0',
    changes: { isDone: true },
    previous: { isDone: false },
  },
  {
    type: 'saveSearch',
    search: {
      id: 'demo-search',
      name: 'Unbuilt in 1/48',
      query: '1/48',
      statuses: ['planned', 'building'],
      shopId: null,
      isReadyOnly: false,
    },
  },
];
