import type { InventoryEdit } from '@tinlet/mobile/src/domain/inventory/applyEdit';

import { getSamplePaintIds } from './samplePaintIds';

const TAMIYA_FLAT = 'tamiya-acrylics-mini-flat';
const TAMIYA_GLOSS = 'tamiya-acrylics-mini-gloss';

const STASH = getSamplePaintIds({
  [TAMIYA_FLAT]: `xf-1 xf-2 xf-3 xf-4 xf-5 xf-7 xf-8 xf-10 xf-14 xf-15 xf-16 xf-17 xf-18 xf-19 xf-21
    xf-23 xf-24 xf-49 xf-52 xf-54 xf-55 xf-56 xf-57 xf-58 xf-59 xf-60 xf-61 xf-62 xf-63 xf-64 xf-69
    xf-71 xf-77 xf-83 xf-85 xf-86`,
  [TAMIYA_GLOSS]: 'x-1 x-2 x-4 x-6 x-7 x-10 x-11 x-12 x-14 x-15 x-18 x-22 x-25 x-27',
  'vallejo-model-color': `70-801 70-803 70-804 70-815 70-819 70-822 70-830 70-837 70-840 70-841
    70-844 70-846 70-850 70-851 70-863 70-871 70-875 70-880 70-886 70-890 70-899 70-914 70-926
    70-941 70-945 70-950 70-951 70-959 70-963 70-965 70-981 70-982 70-983 70-995`,
  'vallejo-model-air': '71-001 71-002 71-021 71-025 71-041 71-044 71-057 71-062 71-092 71-257',
  'mr-hobby-mr-color': 'c1 c2 c8 c33 c35 c46 c305 c308',
  'mr-hobby-aqueous-hobby-color': 'h11 h12 h77',
  'warhammer-colour-base': 'abaddon-black macragge-blue mephiston-red retributor-armour',
  'warhammer-colour-shade': 'agrax-earthshade nuln-oil',
});

const TO_BUY = getSamplePaintIds({
  [TAMIYA_FLAT]: 'xf-9 xf-81',
  [TAMIYA_GLOSS]: 'x-8 x-13',
  'vallejo-model-color': '70-821 70-957',
});

const FAVORITES = getSamplePaintIds({
  [TAMIYA_GLOSS]: 'x-12 x-27',
  [TAMIYA_FLAT]: 'xf-71 xf-8 xf-60',
  'vallejo-model-color': '70-981',
});

const PAINT_IDS_BY_LIST_NAME = {
  'Figure colors': getSamplePaintIds({
    'vallejo-model-color': `70-803 70-804 70-814 70-815 70-817 70-827 70-838 70-839 70-840 70-841
      70-843 70-845 70-850 70-851 70-858 70-877 70-909 70-915 70-928 70-945 70-952 70-955 70-958
      70-959 70-960 70-961 70-967 70-968 70-970 70-981 70-983`,
  }),
  'German armor': getSamplePaintIds({
    [TAMIYA_FLAT]: 'xf-60 xf-61 xf-63 xf-64 xf-84 xf-88',
    'ak-real-color-real-colors-military-dropper': 'rc859',
  }),
  'RAF day fighters': getSamplePaintIds({ [TAMIYA_FLAT]: 'xf-81 xf-82 xf-83 xf-21 xf-71 xf-3' }),
  Weathering: getSamplePaintIds({
    'ak-interactive-pigments': 'ak040 ak042 ak043',
    'ammo-mig-washes': 'a-mig-1000 a-mig-1002',
  }),
};

export const PAINT_EDITS: InventoryEdit[] = [
  { type: 'setPaintsOwned', paintIds: STASH, owned: true },
  { type: 'setPaintsToBuy', paintIds: TO_BUY, toBuy: true },
  { type: 'setPaintsFavorite', paintIds: FAVORITES, favorite: true },
  { type: 'setTypeFavorite', typeId: 'vallejo-model-air', favorite: true },
  { type: 'setTypeFavorite', typeId: 'mr-hobby-mr-color', favorite: true },
  ...Object.entries(PAINT_IDS_BY_LIST_NAME).flatMap(([name, paintIds], index): InventoryEdit[] => [
    { type: 'createList', listId: `demo-list-${index}`, name },
    { type: 'addPaintsToList', listId: `demo-list-${index}`, paintIds },
  ]),
];
