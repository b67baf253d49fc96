import { vendorLinkBody } from '@tajhiz/contract/office';
import { formatRib, spellDate } from '@tajhiz/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, answers, type Answer } from '../../api/client';
import { Ledger } from '../../components/Ledger';
import { Remark } from '../../components/marks';
import { LineEntry } from '../../form/entries';
import { EntryForm } from '../../form/EntryForm';
import { wordFailure } from '../../words/errors';

type OpenVendor = Answer<'openVendor'>;

const ERASED = 'Compte effacé';
const CHANGES = { rib: 'RIB', link: 'Compte lié', unlink: 'Compte délié' };

function detailOf({ kind, oldRib, newRib, userEmail }: OpenVendor['changes'][number]): string {
  if (kind !== 'rib') return userEmail ?? ERASED;
  return [oldRib, newRib].map((rib) => (rib ? formatRib(rib) : 'aucun')).join(' → ');
}

export function VendorAccess({ vendor }: { vendor: OpenVendor }): ReactElement {
  const { id } = vendor;
  const unlink = useMutation({
    mutationFn: (userId: string) => api.unlinkVendorUser({ params: { id, userId } }),
    onSettled: () => answers.invalidateQueries(),
  });
  return (
    <>
      <h2>Comptes liés</h2>
      {unlink.isError && <Remark tone="danger">{wordFailure(unlink.error)}</Remark>}
      <Ledger
        rows={vendor.users}
        empty="Personne ne reçoit les commandes de ce vendeur. Liez un compte ci-dessous."
        columns={[
          { title: 'Adresse', cell: ({ email }) => email },
          { title: 'Nom', cell: ({ fullName }) => fullName },
          {
            title: 'Accès',
            end: true,
            cell: (user) => (
              <button
                type="button"
                className="button"
                disabled={unlink.isPending}
                onClick={() =>
                  window.confirm(`Retirer l’accès de ${user.email} ?`) && unlink.mutate(user.id)
                }
              >
                Délier
              </button>
            ),
          },
        ]}
      />
      <div className="card">
        <EntryForm
          schema={vendorLinkBody}
          initial={{ email: '' }}
          action="Lier ce compte"
          save={(body) => api.linkVendorUser({ params: { id }, body })}
        >
          <LineEntry
            name="email"
            label="Adresse du compte à lier"
            type="email"
            hint="Ce compte verra les commandes et les demandes du vendeur. Son adresse doit être vérifiée."
          />
        </EntryForm>
      </div>
      <h2>Historique du RIB et des accès</h2>
      <Ledger
        rows={vendor.changes}
        empty="Aucun changement."
        columns={[
          { title: 'Date', cell: ({ at }) => spellDate(at, 'fr', 'moment') },
          { title: 'Changement', cell: ({ kind }) => CHANGES[kind] },
          { title: 'Détail', cell: (change) => <span className="code">{detailOf(change)}</span> },
          { title: 'Par', cell: ({ authorEmail }) => authorEmail ?? ERASED },
        ]}
      />
    </>
  );
}
