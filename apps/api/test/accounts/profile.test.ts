import { MAX_ADDRESSES } from '@tajhiz/contract';
import { describe, expect, it } from 'vitest';
import { addOffer, addSeller, newBuyer, placeOrders, signedUpUser } from '../support';
import { serverForFile } from '../support/serverForFile';
import { outcomeOf, tally } from './helpers';

const server = await serverForFile();
const profile = {
  fullName: 'Responsable des achats',
  businessName: 'Café Médina',
  businessType: 'cafe',
  city: 'fes',
  phone: '00212 5 35-12-34-56',
};
const site = (label, more) => ({ body: { label, line: '3, rue du Four', city: 'rabat', ...more } });
const defaultsOf = async (api) =>
  (await api.listAddresses()).items.filter((item) => item.isDefault).map((item) => item.label);

describe('the profile', () => {
  it('is read as people type it, and is complete once it has an address', async () => {
    const { api } = await signedUpUser(server);
    expect(
      await api.saveProfile({ body: { ...profile, ice: '001 234 567 0000 62' } }),
    ).toMatchObject({
      phone: '+212535123456',
      ice: '001234567000062',
      isComplete: false,
    });
    await api.addAddress(site('Salle'));
    expect(await api.saveProfile({ body: profile })).toMatchObject({ ice: null, isComplete: true });
  });

  it('names each bad field', async () => {
    const { api } = await signedUpUser(server);
    const body = { ...profile, fullName: ' ', phone: '0612', ice: '12' };
    await expect(api.saveProfile({ body })).rejects.toMatchObject({
      status: 422,
      fields: { fullName: 'required', phone: 'invalid_phone', ice: 'invalid_ice' },
    });
    await expect(api.saveProfile({ body: { ...profile, city: 'atlantis' } })).rejects.toMatchObject(
      {
        fields: { city: 'invalid' },
      },
    );
  });

  it('takes only its editable fields', async () => {
    const { api, email } = await newBuyer(server);
    const smuggled = { vendorId: await addSeller(server), isAdmin: true, email: 'x@example.test' };
    expect(await api.saveProfile({ body: { ...profile, ...smuggled } })).toMatchObject({
      vendorId: null,
      isAdmin: false,
      email,
    });
  });
});

describe('addresses', () => {
  it('keep their directions, contact and premises', async () => {
    const { api } = await signedUpUser(server);
    const premises = { supply: 'single_phase', amperes: 16, gas: null, doorMm: 800 };
    const added = await api.addAddress(
      site('Salle', { directions: 'Sonner\nau fond', contactPhone: '06 12 34 56 78', premises }),
    );
    expect(added).toMatchObject({ contactPhone: '+212612345678', contactName: null, premises });
    expect((await api.listAddresses()).items).toEqual([added]);
    const saved = await api.saveAddress({ params: { id: added.id }, ...site('Terrasse') });
    expect((await api.listAddresses()).items).toEqual([saved]);
  });

  it('always have exactly one default', async () => {
    const { api } = await signedUpUser(server);
    const first = await api.addAddress(site('First', { isDefault: false }));
    const second = await api.addAddress(site('Second'));
    expect(await defaultsOf(api)).toEqual(['First']);

    await api.saveAddress({ params: { id: first.id }, ...site('First', { isDefault: false }) });
    expect(await defaultsOf(api)).toEqual(['First']);
    await api.saveAddress({ params: { id: second.id }, ...site('Second', { isDefault: true }) });
    expect(await defaultsOf(api)).toEqual(['Second']);
    await api.removeAddress({ params: { id: second.id } });
    expect(await defaultsOf(api)).toEqual(['First']);
    expect(await outcomeOf(api.removeAddress({ params: { id: first.id } }))).toBe('only_address');
  });

  it('keep one default and their limit under parallel requests', async () => {
    const { api } = await signedUpUser(server);
    const add = (n) => api.addAddress(site(`Site ${n}`, { isDefault: true }));
    expect(await tally(MAX_ADDRESSES + 2, add)).toEqual({
      ok: MAX_ADDRESSES,
      too_many_addresses: 2,
    });
    expect(await defaultsOf(api)).toHaveLength(1);
  });

  it('never change a past order', async () => {
    const { api, addressId } = await newBuyer(server);
    const [order] = (await placeOrders(api, [[await addOffer(server), 1]])).orders;
    await api.saveAddress({ params: { id: addressId }, ...site('Moved') });
    await api.addAddress(site('Other'));
    await api.removeAddress({ params: { id: addressId } });
    const { addressSnapshot } = await api.readOwnOrder({ params: { id: order.id } });
    expect(addressSnapshot).toContain('12, avenue Hassan II');
  });

  it('are out of another user’s reach', async () => {
    const params = { id: (await newBuyer(server)).addressId };
    const { api } = await newBuyer(server);
    expect(await outcomeOf(api.saveAddress({ params, ...site('Mine') }))).toBe('not_found');
    expect(await outcomeOf(api.removeAddress({ params }))).toBe('not_found');
  });
});
