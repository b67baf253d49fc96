import { mailedCode, newBuyer, setAdministrator, startTestServer } from '@tajhiz/api/testing';
import { expect, expectAccessible, shown, test as onDemo, wordsIn } from './support';

const t = wordsIn('fr');
const OWNER = 'gerante@example.test';

const test = onDemo.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startTestServer('empty');
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
test.use({ viewport: { width: 1280, height: 860 } });

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const follow = (page, name) => page.getByRole('link', { name, exact: true }).click();
const field = (page, label) => page.getByLabel(label, { exact: true });

async function pick(page, label, name) {
  await field(page, label).fill(name);
  await page.getByRole('option', { name }).click();
}

async function save(page) {
  await press(page, 'Enregistrer');
  await expect(page.getByText('C’est enregistré.')).toBeVisible();
}

async function addVendorAndLoad(page, name, fee, priceList) {
  await follow(page, 'Vendeurs');
  await follow(page, 'Nouveau vendeur');
  await field(page, 'Nom').fill(name);
  await field(page, 'Frais de livraison (MAD)').fill(fee);
  await pick(page, 'Villes desservies', 'Fès');
  await save(page);
  await follow(page, name);
  await follow(page, 'Importer un tarif');
  const file = { name: 'tarif.csv', mimeType: 'text/csv', buffer: Buffer.from(priceList) };
  await field(page, 'Fichier').setInputFiles(file);
}

test('from an empty database, two price lists are imported, and a buyer compares and orders', async ({
  page,
  server,
  openOnAnotherPhone,
}) => {
  await setAdministrator(server.services, OWNER, true);
  await page.goto(`${server.url}/office`);
  await field(page, 'Adresse e-mail').fill(OWNER);
  await press(page, 'Recevoir un code');
  await expect(field(page, 'Code à 6 chiffres')).toBeVisible();
  await field(page, 'Code à 6 chiffres').fill(await mailedCode(server, OWNER));
  await press(page, 'Se connecter');

  await follow(page, 'Catégories');
  await follow(page, 'Nouvelle catégorie');
  await field(page, 'Nom').fill('Fours');
  await press(page, 'Enregistrer');
  await expect(field(page, 'Nom en arabe')).toHaveAccessibleDescription(
    'Ce champ est obligatoire.',
  );
  await field(page, 'Nom en arabe').fill('أفران');
  await field(page, 'Fiche technique').selectOption('oven');
  await save(page);

  const saiss = [
    'Réf;Désignation;Marque;Modèle;Catégorie;Prix TTC;Stock;Tension',
    '001;Four mixte;Ourika;FM-6;fours;12 500,00 DH;3;230 V mono',
    '002;Four à pizza;Ourika;P-2;fours;sur devis;1;',
  ];
  await addVendorAndLoad(page, 'Saïss', '0', saiss.join('\n'));
  await field(page, 'Tension').selectOption('spec');
  await expect(page.getByRole('row', { name: /^3 Refusée/ })).toContainText('prix sur devis');
  await expectAccessible(page);
  await press(page, 'Importer 1 ligne');
  await expect(page.getByText('Tarif importé : 1 offre créée')).toBeVisible();

  await addVendorAndLoad(
    page,
    'Anfa',
    '650',
    'Item,Brand,Model,Price,Qty\nOven,OURIKA,fm 6,10000,8',
  );
  await expect(page.getByRole('row', { name: /Refusée/ })).toContainText('HT ou TTC ?');
  await field(page, 'Price').selectOption('price_ht');
  await expect(page.getByRole('row', { name: /Nouvelle/ })).toContainText('Rejoint « Four mixte »');
  await press(page, 'Importer 1 ligne');
  await expect(page.getByText('Tarif importé')).toBeVisible();

  await follow(page, 'Produits');
  await follow(page, 'Four mixte');
  await expect(page.getByText(/Alimentation : .*230/)).toBeVisible();
  await expect(page.getByText(/Valeurs clés manquantes.*Niveaux/)).toBeVisible();

  const buyer = await newBuyer(server);
  const phone = await openOnAnotherPhone('/', {
    city: 'fes',
    as: { token: buyer.token, user: buyer },
  });
  await shown(phone, 'Fours').click();
  await shown(phone, 'Four mixte').click();
  await press(phone, 'Comparer 2 offres');
  await expect(phone.getByTestId('offer-quote')).toContainText([
    /Saïss.*12\s500,00/,
    /Anfa.*12\s650,00/,
  ]);
  await press(phone, t('ordering.offers.addFrom', { vendor: 'Saïss' }));
  await phone.getByRole('button', { name: t('ordering.seeCart') }).click();
  await press(phone, t('ordering.cart.order'));
  await press(phone, t('ordering.checkout.confirm'));
  await expect(phone.getByTestId('placed-total')).toContainText(/12\s500,00/);

  await follow(page, 'Commandes');
  await expect(page.getByRole('row', { name: /Snack Atlas/ })).toContainText(/Saïss.*12\s500,00/);
});

test('a buyer is turned away from the back office', async ({ page, server }) => {
  const { email, password } = await newBuyer(server);
  await page.goto(`${server.url}/office/vendors`);
  await press(page, 'Mot de passe');
  await field(page, 'Adresse e-mail').fill(email);
  await field(page, 'Mot de passe').fill(password);
  await press(page, 'Se connecter');
  await expect(page.getByRole('alert')).toHaveText('Cet espace est réservé aux administrateurs.');
});
