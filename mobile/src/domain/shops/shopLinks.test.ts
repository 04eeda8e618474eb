import { buildMapsUrl, buildPhoneUrl, formatWebsite, isWebUrl } from './shopLinks';
import { buildShop } from '../../../test/buildShop';

describe('buildMapsUrl', () => {
  const shop = buildShop({ name: 'Kits & Co (West)', lat: 52.5, lon: -1.9 });

  it('returns an Apple Maps link on iOS', () => {
    expect(buildMapsUrl(shop, 'ios')).toBe(
      'https://maps.apple.com/?ll=52.5,-1.9&q=Kits%20%26%20Co%20%28West%29',
    );
  });

  it('returns a geo URI on Android', () => {
    expect(buildMapsUrl(shop, 'android')).toBe('geo:0,0?q=52.5,-1.9(Kits%20%26%20Co%20%28West%29)');
  });
});

describe('buildPhoneUrl', () => {
  it.each([
    ['(555) 010-0100', 'tel:5550100100'],
    ['+49 (0)30 / 555 01', 'tel:+493055501'],
  ])('converts %s to %s', (phone, expectedUrl) => {
    expect(buildPhoneUrl(phone)).toBe(expectedUrl);
  });
});

describe('formatWebsite', () => {
  it('removes the scheme, www and the trailing slash', () => {
    expect(formatWebsite('https://www.kits.example/shop/')).toBe('kits.example/shop');
  });
});

describe('isWebUrl', () => {
  it('accepts only http and https', () => {
    expect(['https://kits.example', 'sms:5550100'].filter(isWebUrl)).toEqual([
      'https://kits.example',
    ]);
  });
});
