import type { NewModel } from '@tinlet/mobile/src/domain/inventory/modelEdits';
import dayjs from 'dayjs';

import { createTamiyaRequirements } from './requirements';

function getPastDate(ageInDays: number): string {
  return dayjs().subtract(ageInDays, 'day').format('YYYY-MM-DD');
}

/** The dates are relative to today, so that the current year has figures. */
function createHistory(ageInDays: number, durationInDays: number): Partial<NewModel> {
  const startDate = getPastDate(ageInDays + durationInDays);
  return {
    status: 'finished',
    purchaseDate: startDate,
    startDate,
    finishDate: getPastDate(ageInDays),
  };
}

export const FINISHED_MODELS: NewModel[] = [
  {
    ...createHistory(1, 5),
    id: 'demo-kubelwagen',
    name: 'Kübelwagen Type 82',
    maker: 'Tamiya',
    scaleDenominator: 48,
    price: 16,
    currency: 'USD',
    requirements: createTamiyaRequirements({ 'xf-60': 'Body', 'xf-49': 'Hood', 'xf-1': 'Tires' }),
  },
  {
    ...createHistory(30, 40),
    id: 'demo-sherman',
    name: 'M4A3 Sherman',
    maker: 'Tamiya',
    scaleDenominator: 35,
    price: 34,
    currency: 'USD',
    requirements: createTamiyaRequirements({
      'xf-62': 'Hull',
      'xf-64': 'Tracks',
      'xf-1': 'Road wheels',
    }),
  },
  {
    ...createHistory(36, 21),
    id: 'demo-corsair',
    name: 'F4U-1D Corsair',
    maker: 'Hasegawa',
    scaleDenominator: 72,
    price: 1800,
    currency: 'JPY',
    requirements: createTamiyaRequirements({
      'xf-17': 'Airframe',
      'xf-4': 'Wheel wells',
      'xf-1': 'Propeller',
    }),
  },
  {
    ...createHistory(200, 64),
    id: 'demo-fokker',
    name: 'Fokker Dr.I',
    maker: 'Eduard',
    scaleDenominator: 72,
    price: 19,
    currency: 'USD',
    requirements: createTamiyaRequirements({
      'xf-7': 'Airframe',
      'xf-2': 'Rudder',
      'xf-64': 'Propeller',
    }),
  },
];
