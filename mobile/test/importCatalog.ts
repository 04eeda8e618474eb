import { buildCatalog } from './buildCatalog';
import { buildBrand, buildPaintsOfType } from './buildPaint';
import { createPaintResolver } from '../src/domain/paintText/createPaintResolver';
import { runToCompletion } from '../src/domain/scheduling/runToCompletion';
import { buildSearchIndex } from '../src/domain/search/searchIndex';

const tamiya = buildBrand();
const vallejo = buildBrand({ id: 'vallejo', name: 'Vallejo' });
const citadel = buildBrand({ id: 'citadel', name: 'Citadel Colour', aliases: ['Citadel'] });
const mrHobby = buildBrand({ id: 'mr-hobby', name: 'Mr Hobby', aliases: ['Gunze', 'Mr Color'] });
const revell = buildBrand({ id: 'revell', name: 'Revell' });
const humbrol = buildBrand({ id: 'humbrol', name: 'Humbrol' });
const ammo = buildBrand({ id: 'ammo', name: 'AMMO by Mig', aliases: ['AMMO'] });
const armyPainter = buildBrand({ id: 'army-painter', name: 'Army Painter' });
const monument = buildBrand({
  id: 'monument',
  name: 'Monument (Pro Acryl)',
  aliases: ['Pro Acryl'],
});
const dalerRowney = buildBrand({ id: 'daler-rowney', name: 'Daler-Rowney' });
const hobbyMio = buildBrand({ id: 'hobby-mio', name: 'Hobby Mio' });
const golden = buildBrand({ id: 'golden', name: 'Golden' });

export const IMPORT_PAINTS = [
  buildPaintsOfType(tamiya, 'Acrylics', 'acrylic', [
    ['xf1', 'XF-1', 'Flat black'],
    ['xf1-large', 'XF-1', 'Flat black', { variantGroupId: 'xf1', volumeMl: 23 }],
    ['xf2', 'XF-2', 'Flat white'],
    ['xf60', 'XF-60', 'Dark yellow'],
    ['x11', 'X-11', 'Chrome silver'],
    ['x27', 'X-27', 'Clear red', { codeAliases: ['81527'] }],
  ]),
  buildPaintsOfType(tamiya, 'Enamels', 'enamel', [
    ['xf1-enamel', 'XF-1', 'Flat black'],
    ['xf2-enamel', 'XF-2', 'Flat white'],
    ['xf60-enamel', 'XF-60', 'Dark yellow'],
    ['x27-enamel', 'X-27', 'Clear red'],
  ]),
  buildPaintsOfType(tamiya, 'Paint Markers', 'enamel', [['x11-marker', 'X-11', 'Chrome silver']]),
  buildPaintsOfType(vallejo, 'Model Color', 'acrylic', [
    ['v863', '70.863', 'Gunmetal Grey'],
    ['v867', '70.867', 'Dark Blue Grey'],
    ['v904', '70.904', 'Dark Blue Grey'],
    ['v950', '70.950', 'Black', { barcodes: ['8429551709507'] }],
    ['v951', '70.951', 'White'],
    ['v948', '70.948', 'Golden Yellow'],
  ]),
  buildPaintsOfType(vallejo, 'Model Air', 'acrylic', [['v001', '71.001', 'White']]),
  buildPaintsOfType(citadel, 'Air', 'acrylic', [['mephiston-air', null, 'Mephiston Red']]),
  buildPaintsOfType(citadel, 'Base', 'acrylic', [
    ['mephiston', null, 'Mephiston Red'],
    ['abaddon', null, 'Abaddon Black'],
  ]),
  buildPaintsOfType(mrHobby, 'Aqueous Hobby Color', 'acrylic', [
    ['h11', 'H11', 'Flat White'],
    ['h12', 'H12', 'Flat Black'],
  ]),
  buildPaintsOfType(mrHobby, 'Acrysion', 'acrylic', [['n18', 'N18', 'Steel']]),
  buildPaintsOfType(mrHobby, 'Mr Color', 'lacquer', [
    ['c12', 'C12', 'Olive Drab', { codeAliases: ['12'] }],
  ]),
  buildPaintsOfType(revell, 'Aqua Color', 'acrylic', [['r31-aqua', '31', 'Fiery Red']]),
  buildPaintsOfType(revell, 'Email Color', 'enamel', [['r31-enamel', '31', 'Fiery Red']]),
  buildPaintsOfType(humbrol, 'Enamels', 'enamel', [['hu33', '33', 'Black']]),
  buildPaintsOfType(humbrol, 'Acrylics Metallics', 'acrylic', [['hu55', '55', 'Bronze Metallic']]),
  buildPaintsOfType(humbrol, 'Enamels Metallics', 'enamel', [['hu55-enamel', '55', 'Bronze']]),
  buildPaintsOfType(ammo, 'Drybrush', 'acrylic', [['chipping', 'A.MIG-0618', 'Chipping']]),
  buildPaintsOfType(armyPainter, 'Warpaints Fanatic', 'acrylic', [
    ['fanatic-black', 'WP3001', 'Matt Black', { codeAliases: ['WP3001P'] }],
  ]),
  buildPaintsOfType(armyPainter, 'Warpaints', 'acrylic', [
    ['warpaints-black', 'WP1101', 'Matt Black'],
  ]),
  buildPaintsOfType(monument, 'Paints', 'acrylic', [
    ['coal-black', '002', 'Coal Black', { codeAliases: ['MPA-002'] }],
  ]),
  buildPaintsOfType(monument, 'Primer', 'acrylic', [['prime-black', '002P', 'PRIME Black']]),
  buildPaintsOfType(dalerRowney, 'FW Acrylic Ink', 'acrylic', [
    ['fw-white', 'D160029011', 'White'],
  ]),
  buildPaintsOfType(hobbyMio, 'Basic', 'lacquer', [['mio-h902', 'H902', 'X-11']]),
  buildPaintsOfType(golden, 'Fluid', 'acrylic', [['hansa', '2190', 'Hansa Yellow']]),
].flat();

export const importCatalog = buildCatalog(IMPORT_PAINTS);

export const importResolver = createPaintResolver({
  catalog: importCatalog,
  index: runToCompletion(buildSearchIndex(importCatalog.getAllPaints())),
});
