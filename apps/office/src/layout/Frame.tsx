import { BRAND } from '@tajhiz/rules';
import { Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { Remark } from '../components/marks';

interface Props {
  title: string;
  lead?: string;
  /** The list that this page belongs to. */
  above?: { to: string; title: string };
  actions?: ReactNode;
  children: ReactNode;
}

/** Every page's frame. It also shows the word that a form leaves once it has saved. */
export function Frame({ title, lead, above, actions, children }: Props): ReactElement {
  const saved = (useLocation().state as { saved?: true } | null)?.saved;
  return (
    <main className="page stack">
      <title>{`${title} · ${BRAND.fr}`}</title>
      <header className="row spread">
        <div>
          {above && (
            <Link className="eyebrow" to={above.to}>
              ‹ {above.title}
            </Link>
          )}
          <h1>{title}</h1>
          {lead && <p className="faint">{lead}</p>}
        </div>
        <div className="row">{actions}</div>
      </header>
      {saved && <Remark tone="success">C’est enregistré.</Remark>}
      {children}
    </main>
  );
}

export function AddLink({ to = 'new', children }: { to?: string; children: string }): ReactElement {
  return (
    <Link className="button main" to={to}>
      <Plus size={16} />
      {children}
    </Link>
  );
}
