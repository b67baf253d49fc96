import { zodResolver } from '@hookform/resolvers/zod';
import { CallFailure } from '@tajhiz/contract';
import { useIsMutating } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import { FormProvider, get, useForm, type FieldValues } from 'react-hook-form';
import { Link, useBeforeUnload, useBlocker, useNavigate } from 'react-router';
import type { z } from 'zod';
import { answers } from '../api/client';
import { Remark } from '../components/marks';
import { wordFailure } from '../words/errors';

interface Props<Typed extends FieldValues> {
  /** The route's own schema. What was typed is sent as it is, and the server reads it the same way. */
  schema: z.ZodType<FieldValues, Typed>;
  initial: { [Name in keyof Typed]: Typed[Name] | '' };
  save: (typed: Typed, edited: (name: keyof Typed & string) => boolean) => Promise<unknown>;
  /** Where a record's form leads, saved or not. Without it the form stays, and empties. */
  exit?: string;
  action?: string;
  children: ReactNode;
}

function AskBeforeLeaving({ saved }: { saved: RefObject<boolean> }): null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      !saved.current && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((event) => event.preventDefault());
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    if (window.confirm('Quitter sans enregistrer les modifications ?')) blocker.proceed();
    else blocker.reset();
  }, [blocker]);
  return null;
}

/** The back office's one form. */
export function EntryForm<Typed extends FieldValues>(props: Props<Typed>): ReactElement {
  const { schema, initial, save, exit, action = 'Enregistrer', children } = props;
  const form = useForm<FieldValues>({
    defaultValues: initial,
    resolver: zodResolver(schema as z.ZodType<FieldValues, FieldValues>, undefined, { raw: true }),
  });
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const [failure, setFailure] = useState<unknown>();
  const saved = useRef(false);
  const navigate = useNavigate();
  const isUploading = useIsMutating({ mutationKey: ['upload'] }) > 0;

  async function submit(typed: FieldValues): Promise<void> {
    setFailure(undefined);
    try {
      await save(typed as Typed, (name) => Boolean(dirtyFields[name]));
    } catch (error) {
      const fields = Object.entries(error instanceof CallFailure ? error.fields : {});
      const own = fields.filter(([name]) => get(typed, name) !== undefined);
      for (const [name, message] of own) form.setError(name, { message }, { shouldFocus: true });
      if (own.length === 0) setFailure(error);
      return;
    }
    saved.current = true;
    if (exit) return navigate(exit, { state: { saved: true } });
    form.reset();
    await answers.invalidateQueries();
  }

  return (
    <FormProvider {...form}>
      {exit && isDirty && <AskBeforeLeaving saved={saved} />}
      <form className="stack" noValidate onSubmit={form.handleSubmit(submit)}>
        {children}
        {failure !== undefined && <Remark tone="danger">{wordFailure(failure)}</Remark>}
        <div className={exit ? 'row save-bar pinned' : 'row'}>
          <button className="button main" disabled={isSubmitting || isUploading}>
            {action}
          </button>
          {exit && (
            <Link className="button" to={exit}>
              Annuler
            </Link>
          )}
        </div>
      </form>
    </FormProvider>
  );
}

export function FieldCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="card stack">
      <h2>{title}</h2>
      <div className="fields">{children}</div>
    </section>
  );
}
