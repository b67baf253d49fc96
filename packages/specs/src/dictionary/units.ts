interface Unit {
  quantity: string;
  /** Its size in the quantity's smallest usual unit. */
  size: number;
  symbol: string;
  names: string;
}

function unit(quantity: string, size: number, symbol: string, names = ''): Unit {
  return { quantity, size, symbol, names };
}

export const UNITS = {
  mm: unit('length', 1, 'mm', 'millimètre, مم, ملم, ملمتر, مليمتر, ميليمتر'),
  cm: unit('length', 10, 'cm', 'cms, centimètre, سم, سنتم, سنتمتر, سنتيمتر'),
  m: unit('length', 1000, 'm', 'mètre, م, متر, أمتار'),
  g: unit('mass', 1, 'g', 'gr, grs, gramme, غ, غرام, جرام'),
  kg: unit(
    'mass',
    1000,
    'kg',
    'kgs, kilo, kilogramme, كغ, كلغ, كجم, كغم, كيلو, كيلوغرام, كيلوجرام, كيلو غرام',
  ),
  ml: unit('volume', 1, 'ml', 'millilitre, cc, مل, مليلتر'),
  cl: unit('volume', 10, 'cl', 'centilitre, سل'),
  L: unit('volume', 1000, 'L', 'lt, lts, ltr, lit, litre, liter, dm3, ل, لتر, لترا, لترات, ليتر'),
  m3: unit('volume', 1_000_000, 'm³', 'm3, mètre cube'),
  W: unit('power', 1, 'W', 'watt, واط, وات'),
  kW: unit(
    'power',
    1000,
    'kW',
    'kilowatt, kwatt, كيلوواط, كيلوات, كيلووات, كيلواط, كيلو واط, كيلو وات, ك.و',
  ),
  kWh: unit('energy', 1, 'kWh', 'kw.h, كيلوواط ساعة'),
  V: unit('voltage', 1, 'V', 'volt, vac, v ac, vca, v ca, v~, فولت, فولط, ڤولت, ف'),
  A: unit('current', 1, 'A', 'amp, ampère, أمبير'),
  Hz: unit('frequency', 1, 'Hz', 'hertz, هرتز, هيرتز, هرتس'),
  C: unit(
    'temperature',
    1,
    '°C',
    '°, c, c°, deg, deg c, degré, degré c, degré celsius, celsius, °م, درجة, درجات, درجة مئوية, درجات مئوية',
  ),
  // Known only so that a lone degree sign is not taken from it.
  F: unit('fahrenheit', 1, '°F', 'degré f, degré fahrenheit'),
  // Known only so that it is not taken for a second figure in watts.
  hp: unit('horsepower', 1, 'CV', 'hp, chevaux'),
  dB: unit('noise', 1, 'dB', 'dba, db(a), décibel, ديسيبل'),
} satisfies Record<string, Unit>;
export type UnitId = keyof typeof UNITS;

export const PERIODS = {
  day: {
    symbol: '/24 h',
    names:
      '/24h, /24 heures, /24hr, /j, /jr, /jour, /day, par jour, par 24h, par 24 heures, en 24h, en 24 heures, sur 24h, 24h, 24 heures, per day, journalier, journalière, quotidien, quotidienne, daily, /يوم, /24 ساعة, في اليوم, في 24 ساعة, كل 24 ساعة, خلال 24 ساعة, يوميا, يومي, يومية',
  },
  hour: { symbol: '/h', names: '/h, /hr, /heure, par heure, à l’heure, horaire, /ساعة, في الساعة' },
  second: { symbol: '/s', names: '/s, /sec, /seconde, par seconde, /ثانية, في الثانية' },
  cycle: { symbol: '/cycle', names: '/cycle, par cycle, par rinçage, /دورة, في الدورة, لكل دورة' },
} satisfies Record<string, { symbol: string; names: string }>;
export type Period = keyof typeof PERIODS;
