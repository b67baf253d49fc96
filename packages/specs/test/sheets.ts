export const sheet = (rows) => Object.entries(rows).map(([key, value]) => ({ key, value }));

export const COMBI_OVEN = sheet({
  Capacité: '6 x GN 1/1',
  Alimentation: '230 V monophasé',
  Puissance: '5,3 kW',
  'Dimensions (L x P x H)': '655 x 621 x 595 mm',
  Matériau: 'Inox AISI 304',
  'Poids net': '58 kg environ',
  Garantie: '2 ans',
});

export const GAS_RANGE = sheet({
  'Nombre de feux': '4',
  'Type de gaz': 'Butane / propane',
  Puissance: '24 kW',
  Dimensions: 'L80xP70xH85 cm',
});

/** Without the marks and no-break spaces that only matter on a screen. */
export const plain = (text) => text?.replace(/[\u2066\u2069]/g, '').replace(/\u00a0/g, ' ');
