/** A small catalog, entered as an administrator would. */
import { categoryFields, importEvents, vendorFields } from '@tajhiz/api/testing';
import { readFileSync } from 'node:fs';

const PICTURE = new URL('../../apps/mobile/assets/icons/splash.png', import.meta.url);
const PRICE_LIST = `Référence;Désignation;Marque;Modèle;Catégorie;Prix TTC;Stock;Villes
T-12;Tasse à café 9 cl;Tafilalt;TC-9;Vaisselle;12,50;600;Fès`;

export async function stockShop(admin) {
  const add = async (route, body) => (await admin.api[route]({ body })).id;
  const imageKeys = [(await admin.api.uploadPicture({ body: readFileSync(PICTURE) })).key];
  await add('addCity', { name: 'Aïn Leuh', nameAr: 'عين اللوح', spellings: 'Ain Louh' });
  await add('addSynonyms', { term: 'four mixte', added: 'zalagh' });

  const vendorId = await add(
    'addVendor',
    vendorFields({
      name: 'Saïss Cuisines',
      kind: 'both',
      cities: ['fes'],
      rating: '4.5',
      freeDeliveryFromMad: '50000',
      rib: '007780000123456789012345',
    }),
  );
  const rivalId = await add('addVendor', vendorFields({ name: 'Anfa Matériel' }));
  const parentId = await add('addCategory', categoryFields({ name: 'Cuisson', nameAr: 'الطهي' }));
  const categoryId = await add(
    'addCategory',
    categoryFields({ parentId, name: 'Fours', nameAr: 'أفران', family: 'oven' }),
  );
  await add('addCategory', categoryFields({ name: 'Vaisselle', nameAr: 'أواني' }));

  async function addOven(name, model, power, priceMad, active = true) {
    const productId = await add('addProduct', {
      categoryId,
      name,
      nameAr: `فرن ${model}`,
      brand: 'Ourika',
      model,
      description: 'Cuit à l’air chaud et à la vapeur.',
      specs: [
        { key: 'Puissance électrique', value: power },
        { key: 'Alimentation', value: '230 V monophasé' },
        { key: 'Dimensions (L x P x H)', value: '655 x 620 x 595 mm' },
      ],
      imageKeys,
    });
    const terms = { productId, priceMad, onHand: 40, deliveryDays: 3, active };
    const id = await add('addOffer', { ...terms, vendorId, deliversEverywhere: true });
    await add('addOffer', {
      ...terms,
      vendorId: rivalId,
      priceMad: '31000.00',
      vatPercent: 10,
      deliversEverywhere: false,
      deliveryCities: ['casablanca', 'ain-leuh'],
    });
    return { id, productId, priceMad, name };
  }
  const oven = await addOven('Four mixte 6 niveaux', 'FM-623', '3,4 kW', '28900.00');
  const smallOven = await addOven('Four à convection 4 niveaux', 'FC-4', '2700 W', '7450.50');
  const withdrawn = await addOven('Four à pizza', 'FP-2', '5 kW', '9900.00', false);
  await importEvents(admin, rivalId, PRICE_LIST);

  const listingId = await add('addListing', {
    section: 'rental',
    vendorId,
    title: 'Location de chambre froide',
    titleAr: 'كراء غرفة تبريد',
    description: 'Remorque de 8 m³, livrée et branchée.',
    city: 'fes',
    priceUnit: 'per_day',
    priceMad: '900',
    imageKeys,
  });
  return { vendorId, categoryId, oven, smallOven, withdrawn, listingId, imageKey: imageKeys[0] };
}
