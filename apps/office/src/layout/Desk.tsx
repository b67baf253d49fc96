import { BRAND } from '@tajhiz/rules';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { api, leaveOffice, useAdmission, useAnswer } from '../api/client';
import { Seal } from '../components/marks';
import { SignInPage } from '../pages/SignInPage';
import { SECTIONS } from './sections';

const GROUPS = [...new Set(SECTIONS.map(({ group }) => group))];

function SectionLinks(): ReactElement {
  const late = useAnswer('searchErasures', { query: { state: 'late' } }).data?.total ?? 0;
  return (
    <nav className="stack">
      {GROUPS.map((group) => (
        <div key={group}>
          <span className="eyebrow">{group}</span>
          <ul>
            {SECTIONS.filter((section) => section.group === group).map(({ path, title, Icon }) => (
              <li key={path}>
                <NavLink to={path}>
                  <Icon size={18} />
                  {title}
                  {path === '/erasures' && late > 0 && <Seal tone="danger">{late}</Seal>}
                </NavLink>
              </li>
            ))}
          </ul>
        </div>
      ))}
    </nav>
  );
}

export function Desk(): ReactElement {
  const { token, email } = useAdmission();
  if (!token) return <SignInPage />;
  return (
    <div className="desk">
      <aside className="sidebar">
        <div>
          <span className="wordmark">{BRAND.fr}</span>
          <span className="eyebrow">Administration</span>
        </div>
        <SectionLinks />
        <div>
          <small>{email}</small>
          <button
            type="button"
            className="button bare"
            onClick={() => void api.signOut().then(leaveOffice, leaveOffice)}
          >
            <LogOut size={16} />
            Se déconnecter
          </button>
        </div>
      </aside>
      <Outlet />
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </div>
  );
}
