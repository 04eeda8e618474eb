export const plan = {
  part: '部位',
  technique: '塗り方',
  techniques: {
    prime: '下地',
    airbrush: 'エアブラシ',
    brush: '筆塗り',
    spray: '缶スプレー',
    wash: 'ウォッシング',
    drybrush: 'ドライブラシ',
    varnish: 'トップコート',
  },
};
