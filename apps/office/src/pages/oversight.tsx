import type { Tone } from '@tajhiz/look';
import { spellDate, type OrderStatus } from '@tajhiz/rules';
import type { ReactElement } from 'react';
import { Dirhams, Seal } from '../components/marks';
import { SearchedLedger } from '../components/SearchedLedger';
import { Frame } from '../layout/Frame';

const STATUSES: Record<OrderStatus, { name: string; tone: Tone }> = {
  placed: { name: 'Passée', tone: 'warning' },
  confirmed: { name: 'Confirmée', tone: 'info' },
  shipped: { name: 'Expédiée', tone: 'info' },
  delivered: { name: 'Livrée', tone: 'success' },
  cancelled: { name: 'Annulée', tone: 'neutral' },
  rejected: { name: 'Refusée', tone: 'danger' },
};
const STATUS_FILTER = {
  param: 'status',
  options: {
    '': 'Toutes',
    ...Object.fromEntries(
      Object.entries(STATUSES).map(([status, { name }]) => [status, `${name}s`]),
    ),
  },
};
const PAYMENTS = { cod: 'À la livraison', transfer: 'Virement' };

export function OrderList(): ReactElement {
  return (
    <Frame
      title="Commandes"
      lead="En lecture seule : l’acheteur et le vendeur les font avancer dans l’application."
    >
      <SearchedLedger
        list="searchOrders"
        filter={STATUS_FILTER}
        empty="Aucune commande pour l’instant."
        columns={[
          {
            title: 'Numéro',
            cell: ({ number, createdAt }) => (
              <>
                <span className="figure">{number}</span>
                <small>{spellDate(createdAt, 'fr', 'moment')}</small>
              </>
            ),
          },
          {
            title: 'Acheteur',
            cell: ({ businessName, cityName }) => (
              <>
                {businessName ?? 'Compte effacé'}
                <small>{cityName}</small>
              </>
            ),
          },
          { title: 'Vendeur', cell: ({ vendorName }) => vendorName },
          {
            title: 'État',
            cell: ({ status }) => <Seal tone={STATUSES[status].tone}>{STATUSES[status].name}</Seal>,
          },
          {
            title: 'Total TTC',
            end: true,
            cell: ({ totalMad, paymentMethod }) => (
              <>
                <Dirhams mad={totalMad} />
                <small>{PAYMENTS[paymentMethod]}</small>
              </>
            ),
          },
        ]}
      />
    </Frame>
  );
}

export function ErasureList(): ReactElement {
  return (
    <Frame
      title="Effacements"
      lead="Les comptes dont la suppression est demandée. Un retard signale une panne : consultez le journal du serveur."
    >
      <SearchedLedger
        list="searchErasures"
        filter={{ param: 'state', options: { '': 'Tous', late: 'En retard' } }}
        empty="Aucun effacement en attente."
        columns={[
          { title: 'Compte', cell: ({ email }) => email },
          {
            title: 'Demandé le',
            cell: ({ requestedAt }) => spellDate(requestedAt, 'fr', 'moment'),
          },
          { title: 'Prévu le', cell: ({ eraseAt }) => spellDate(eraseAt, 'fr', 'moment') },
          {
            title: 'État',
            cell: ({ late }) => (
              <Seal tone={late ? 'danger' : 'info'}>{late ? 'En retard' : 'En attente'}</Seal>
            ),
          },
        ]}
      />
    </Frame>
  );
}

export function ErasureRegister(): ReactElement {
  const day = (date: string): string => spellDate(date, 'fr', 'day');
  return (
    <Frame
      title="Registre des effacements"
      lead="Chaque demande de suppression et sa suite, sans rien qui désigne son auteur. Cherchez par jour de la demande : 31/12/2026."
    >
      <SearchedLedger
        list="searchErasureRecords"
        empty="Aucune demande de suppression."
        columns={[
          { title: 'Demandé le', cell: ({ requestedOn }) => day(requestedOn) },
          {
            title: 'Suite',
            cell: ({ completedOn, cancelledOn }) =>
              completedOn ? (
                <Seal tone="success">Effacé le {day(completedOn)}</Seal>
              ) : cancelledOn ? (
                <Seal tone="neutral">Annulé le {day(cancelledOn)}</Seal>
              ) : (
                <Seal tone="info">En attente</Seal>
              ),
          },
        ]}
      />
    </Frame>
  );
}
