import { emailedCodeField, emailField, routeTable, type IdentityProof } from '@tajhiz/contract';
import { BRAND } from '@tajhiz/rules';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { api, turnAway, useAdmission } from '../api/client';
import { Toggles } from '../components/Toggles';
import { LineEntry } from '../form/entries';
import { EntryForm } from '../form/EntryForm';

const WAYS = { code: 'Code par e-mail', password: 'Mot de passe' };
const emailForm = routeTable.sendSignInCode.body;
const codeForm = z.object({ code: emailedCodeField });
const passwordForm = z.object({ email: emailField, password: z.string().min(1) });

async function enter(body: IdentityProof & { email: string }): Promise<void> {
  const { token, user } = await api.signIn({ body: { ...body, deviceName: 'Administration' } });
  if (!user.isAdmin) await turnAway(token);
  useAdmission.setState({ token, email: user.email });
}

const emailEntry = (
  <LineEntry name="email" label="Adresse e-mail" type="email" autoComplete="username" />
);

export function SignInPage(): ReactElement {
  const [way, setWay] = useState('code');
  const [sentTo, setSentTo] = useState<string>();
  return (
    <main className="gate card stack">
      <title>{`Administration · ${BRAND.fr}`}</title>
      <header>
        <h1>{BRAND.fr}</h1>
        <span className="eyebrow">Administration</span>
      </header>
      <Toggles
        options={WAYS}
        value={way}
        onChange={(next) => {
          setWay(next);
          setSentTo(undefined);
        }}
      />
      {way === 'password' && (
        <EntryForm
          schema={passwordForm}
          initial={{ email: '', password: '' }}
          save={(body) => enter(body)}
          action="Se connecter"
        >
          {emailEntry}
          <LineEntry
            name="password"
            label="Mot de passe"
            type="password"
            autoComplete="current-password"
          />
        </EntryForm>
      )}
      {way === 'code' && !sentTo && (
        <EntryForm
          schema={emailForm}
          initial={{ email: '' }}
          save={(body) => api.sendSignInCode({ body }).then(() => setSentTo(body.email))}
          action="Recevoir un code"
        >
          {emailEntry}
        </EntryForm>
      )}
      {sentTo && (
        <EntryForm
          schema={codeForm}
          initial={{ code: '' }}
          save={({ code }) => enter({ email: sentTo, code })}
          action="Se connecter"
        >
          <LineEntry
            name="code"
            label="Code à 6 chiffres"
            inputMode="numeric"
            autoComplete="one-time-code"
            hint={`Envoyé à ${sentTo}.`}
          />
          <button type="button" className="button" onClick={() => setSentTo(undefined)}>
            Demander un autre code
          </button>
        </EntryForm>
      )}
    </main>
  );
}
